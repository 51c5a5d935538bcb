export { NewSlotScreen as default } from '../../../../features/availability/slot-editor-screens';
