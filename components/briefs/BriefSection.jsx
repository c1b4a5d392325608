import { router } from 'expo-router';

import { UNRESOLVED_SOURCES_HREF } from '../../utils/navigation';
import { CardHeading } from '../today/CardHeading';
import { RowCard } from '../today/RowCard';
import { TextRow } from '../today/TextRow';

const ICON_BY_KIND = {
  closures: { icon: 'event-busy', tone: 'error' },
  changes: { icon: 'update', tone: 'info' },
  day: { icon: 'groups', tone: 'accent' },
  bring: { icon: 'backpack', tone: 'accent' },
  due: { icon: 'task-alt', tone: 'accent' },
  review: { icon: 'help-outline', tone: 'warning' },
  new: { icon: 'add', tone: 'success' },
  news: { icon: 'campaign', tone: 'neutral' },
  coming_up: { icon: 'date-range', tone: 'neutral' },
};

function openRoute(route) {
  // Pushing a tab's route would stack a second tab navigator, with no way back.
  if (route === '/inbox') router.dismissTo(UNRESOLVED_SOURCES_HREF);
  else router.push(route);
}

/** @param {{section: import('../../api/briefs').Brief['sections'][number]}} props */
export function BriefSection({ section: { kind, heading, childColour, lines } }) {
  const child = childColour ? { name: heading, colour: childColour } : undefined;
  return (
    <RowCard>
      <CardHeading title={heading} child={child} {...ICON_BY_KIND[kind]} />
      {lines.map(({ text, detail, route }, index) => (
        <TextRow key={index} text={text} detail={detail} onPress={() => openRoute(route)} />
      ))}
    </RowCard>
  );
}
