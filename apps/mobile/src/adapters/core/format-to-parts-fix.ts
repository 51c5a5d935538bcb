/**
 * Hermes on iOS splits a zone name such as "GMT+1" and labels the digit as a second `minute` part. dayjs reads the
 * last one, which turns 16:37 in Berlin into 16:01. Keeping the first part of each type corrects it.
 */
function removeRepeatedParts(parts: Intl.DateTimeFormatPart[]): Intl.DateTimeFormatPart[] {
  return parts.filter(
    (part, index) => part.type === 'literal' || parts.findIndex(({ type }) => type === part.type) === index,
  );
}

export function installFormatToPartsFix(): void {
  const { prototype } = Intl.DateTimeFormat;
  const { formatToParts } = prototype;
  prototype.formatToParts = function (this: Intl.DateTimeFormat, date) {
    return removeRepeatedParts(formatToParts.call(this, date));
  };
}
