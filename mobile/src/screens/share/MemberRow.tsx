import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { useConfirm } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { useMenu } from '../../components/Menu';
import { showRequestError } from '../../components/RequestErrorNotice';
import { Row } from '../../components/Row';
import { toCalendarDate } from '../../domain/dates';
import { joinMetadata } from '../../domain/formatting';
import type { Member } from '../../domain/records';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { useRemoveMember } from './shareRequests';

const ROLE_BADGES = {
  owner: { label: 'Owner', tone: 'accent' },
  editor: { label: 'Editor', tone: 'neutral' },
} as const;

interface MemberRowProps {
  member: Member;
  isCurrentUser: boolean;
  isRemovable: boolean;
}

export function MemberRow({ member, isCurrentUser, isRemovable }: MemberRowProps) {
  const { formatter } = useRuntime();
  const today = toCalendarDate(useNow());
  const joinDate = toCalendarDate(new Date(member.joinedAt));
  const subtitle = `Joined ${joinDate === today ? 'today' : formatter.formatMonthDay(joinDate)}`;
  return (
    <Row
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={subtitle}
      leading={<Avatar userId={member.userId} displayName={member.displayName} />}
      trailing={
        <View style={styles.trailing}>
          <Badge {...ROLE_BADGES[member.role]} />
          {isRemovable && <MemberMenuButton member={member} subtitle={subtitle} />}
        </View>
      }
    />
  );
}

function MemberMenuButton({ member, subtitle }: { member: Member; subtitle: string }) {
  const { colors } = useTheme();
  const showMenu = useMenu();
  const confirm = useConfirm();
  const removal = useRemoveMember(member.tripId, member.userId);

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${member.displayName}?`,
      message:
        'They will lose this trip, and what they added stays in it. Open invites will stop working.',
      confirmLabel: 'Remove member',
    });
    if (isConfirmed) {
      removal.mutate(undefined, { onError: showRequestError });
    }
  }

  function openMenu(): void {
    showMenu({
      icon: UserRound,
      title: member.displayName,
      subtitle: joinMetadata(ROLE_BADGES[member.role].label, subtitle),
      sections: [
        [
          {
            label: 'Remove from trip',
            icon: UserMinus,
            isDestructive: true,
            onPress: removeMember,
          },
        ],
      ],
    });
  }

  if (removal.isPending) {
    return (
      <ActivityIndicator aria-label="Removing" color={colors.accent} style={styles.menuButton} />
    );
  }
  return (
    <IconButton
      icon={Ellipsis}
      label={`Options for ${member.displayName}`}
      tone="plain"
      onPress={openMenu}
      style={styles.menuButton}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { width: MIN_TOUCH_SIZE, marginRight: -spacing.md, marginVertical: -spacing.xs },
});
