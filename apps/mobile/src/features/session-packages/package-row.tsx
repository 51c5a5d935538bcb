import type { SessionPackage } from '@tutor/domain';
import type { ReactElement } from 'react';
import { Avatar, Column, RowContainer, Text, type TextProps } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import type { PackageGroup } from './package-groups';
import { PackageHeading } from './package-heading';
import { openPackage } from './package-navigation';
import { formatExpiry, formatUsage } from './package-text';

function getDetailProps(isEmphasized: boolean): Pick<TextProps, 'variant' | 'color'> {
  return isEmphasized
    ? { variant: 'secondaryStrong', color: 'warning' }
    : { variant: 'secondary', color: 'onSurfaceVariant' };
}

type PackageRowProps = { sessionPackage: SessionPackage; group: PackageGroup };

/** Emphasizes the detail that put the package in `group`. */
export function PackageRow({ sessionPackage, group }: PackageRowProps): ReactElement {
  const { today } = useDisplay();
  const student = useReplica().getRow('students', sessionPackage.studentId);
  return (
    <RowContainer onPress={() => openPackage(sessionPackage)}>
      <Avatar person={student} size={40} />
      <Column grow>
        <PackageHeading title={student.name} sessionPackage={sessionPackage} />
        <Text variant="secondary" numberOfLines={1}>
          {sessionPackage.name}
        </Text>
        <Text {...getDetailProps(false)}>
          <Text {...getDetailProps(group === 'runningLow')}>{formatUsage(sessionPackage)}</Text>
          {' · '}
          <Text {...getDetailProps(group === 'expiring')}>{formatExpiry(sessionPackage.expiresOn, today)}</Text>
        </Text>
      </Column>
    </RowContainer>
  );
}
