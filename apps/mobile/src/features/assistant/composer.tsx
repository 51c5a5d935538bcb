import { LIMITS } from '@tutor/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';
import { createTextSchema } from '../../forms';
import {
  BareInput,
  createThemedStyles,
  FieldError,
  IconButton,
  MIN_TOUCH_SIZE,
  RADII,
  Row,
  SnackbarInset,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../ui';
import { useIsOnline } from '../../workspace';

const promptSchema = createTextSchema(LIMITS.maxTextLength);

type ComposerProps = {
  /** Shown above the composer's box. */
  suggestions: ReactNode;
  contextChip: ReactNode;
  text: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
};

export function Composer(props: ComposerProps): ReactElement {
  const { suggestions, contextChip, text, canSend, onChangeText, onSend } = props;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const { issues } = v.safeParse(promptSchema, text);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <SnackbarInset height={insets.bottom + TAB_BAR_HEIGHT + height} />
      {suggestions}
      <View style={styles.composer}>
        {contextChip}
        <Row align="flex-end">
          <BareInput
            aria-label="Ask the assistant"
            placeholder={isOnline ? 'Ask about notes or times' : 'Available when online'}
            multiline
            editable={isOnline}
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
          <IconButton
            icon={ArrowUp}
            label="Send"
            color="onPrimary"
            fill="primary"
            disabled={!canSend || text.trim() === '' || issues !== undefined}
            onPress={onSend}
          />
        </Row>
        <FieldError message={issues?.[0].message} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MIN_TOUCH_SIZE * 2.5,
    paddingLeft: 6,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
}));
