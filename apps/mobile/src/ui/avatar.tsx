import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { getStudentColors, RADII, useAppTheme } from './theme';

type AvatarProps = { person: { id: string; name: string }; size?: number };

export function Avatar({ person, size = 44 }: AvatarProps): ReactElement {
  const { text, fill } = getStudentColors(useAppTheme(), person.id);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="rowTitle"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(person.name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const [firstWord = '', ...laterWords] = name.normalize().trim().split(/\s+/);
  const initials = [firstWord, laterWords.at(-1) ?? ''].map((word) => Array.from(word)[0] ?? '');
  return initials.join('').toUpperCase();
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
