import { Excerpt } from '../items/Excerpt';
import { UncertaintyBadges } from '../items/UncertaintyBadges';
import { Column } from '../ui';
import { ChildQuestion } from './ChildQuestion';
import { DateQuestion } from './DateQuestion';

/** @param {import('../../api/items').Item} item */
export function hasQuestions({ visibility, isChildUncertain, isDateUncertain }) {
  return visibility === 'visible' && (isChildUncertain || isDateUncertain);
}

/**
 * Asks "Check child" and "Check date" beside the sentence that raised the doubt.
 *
 * @param {{item: import('../../api/items').Item, excerpt: string | null}} props
 */
export function ItemQuestions({ item, excerpt }) {
  return (
    <Column>
      <UncertaintyBadges
        isChildUncertain={item.isChildUncertain}
        isDateUncertain={item.isDateUncertain}
      />
      <Excerpt text={excerpt} />
      {item.isChildUncertain && (
        <ChildQuestion itemId={item.id} question="We couldn’t tell. Who is this for?" />
      )}
      {item.isDateUncertain && <DateQuestion item={item} />}
    </Column>
  );
}
