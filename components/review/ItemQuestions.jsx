import { Excerpt } from '../items/Excerpt';
import { Badge, Column, Row } from '../ui';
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
      <Row wrap gap="sm">
        {item.isChildUncertain && <Badge tone="warning" icon="help-outline" label="Check child" />}
        {item.isDateUncertain && <Badge tone="warning" icon="help-outline" label="Check date" />}
      </Row>
      <Excerpt text={excerpt} />
      {item.isChildUncertain && (
        <ChildQuestion itemId={item.id} question="We couldn’t tell. Who is this for?" />
      )}
      {item.isDateUncertain && <DateQuestion item={item} />}
    </Column>
  );
}
