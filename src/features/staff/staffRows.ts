import {ROLES} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';

const SECTIONS = [...ROLES, 'inactive'] as const;

export type StaffListRow =
  | {type: 'heading'; key: (typeof SECTIONS)[number]; memberCount: number}
  | {
      type: 'member';
      key: string;
      member: Schemas['Staff'];
      isFirst: boolean;
      isLast: boolean;
    };

/** Lists the active staff under their roles, then the deactivated ones. An empty section has no heading. */
export function buildStaffRows(
  staff: readonly Schemas['Staff'][],
): StaffListRow[] {
  return SECTIONS.flatMap((section): StaffListRow[] => {
    const members = staff.filter(
      ({active, role}) => (active ? role : 'inactive') === section,
    );
    if (members.length === 0) {
      return [];
    }
    return [
      {type: 'heading', key: section, memberCount: members.length},
      ...members.map((member, index) => ({
        type: 'member' as const,
        key: member.id,
        member,
        isFirst: index === 0,
        isLast: index === members.length - 1,
      })),
    ];
  });
}
