export { EditSlotScreen as default } from '../../../../../features/availability/slot-editor-screens';
