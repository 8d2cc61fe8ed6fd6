import type {TFunction} from 'i18next';
import type {MapMarker} from '../../services/map';
import {colors} from '../../theme';
import type {MarkerGroup} from './markerGroups';

type PinColors = Pick<MapMarker, 'backgroundColor' | 'labelColor'>;

/** Recolours a marker, and keeps its label visible inside a cluster. */
export type MarkerHighlight = {markerId?: string; colors: PinColors};

const MIXED_COLORS = {
  backgroundColor: colors.textSecondary,
  labelColor: colors.textInverse,
};

function findHighlightedMember(
  members: MapMarker[],
  highlights: MarkerHighlight[],
): MapMarker | undefined {
  for (const highlight of highlights) {
    const member = members.find(({id}) => id === highlight.markerId);
    if (member) {
      return {...member, ...highlight.colors, isRaised: true};
    }
  }
  return undefined;
}

function getSharedColors([first, ...others]: MapMarker[]): PinColors {
  return first &&
    others.every(other => other.backgroundColor === first.backgroundColor)
    ? {backgroundColor: first.backgroundColor, labelColor: first.labelColor}
    : MIXED_COLORS;
}

/** Returns the pin of a group: its only member, `28 +5` for the first of `highlights` in it, or its count. */
export function createGroupMarker(
  {id, lat, lng, members}: MarkerGroup,
  highlights: MarkerHighlight[],
  t: TFunction,
): MapMarker {
  const highlightedMember = findHighlightedMember(members, highlights);
  if (members.length === 1 && members[0]) {
    return highlightedMember ?? members[0];
  }
  const memberCount = members.length;
  const cluster = {id, lat, lng, title: t('map.cluster', {memberCount})};
  return highlightedMember
    ? {
        ...highlightedMember,
        ...cluster,
        label: `${highlightedMember.label} +${memberCount - 1}`,
      }
    : {
        ...getSharedColors(members),
        ...cluster,
        label: String(memberCount),
        hasGroupIcon: true,
      };
}
