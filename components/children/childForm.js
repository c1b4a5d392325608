// Converts between a child and the values of its form.
import { CHILD_COLOURS } from '../../constants';

export const CUSTOM_YEAR_GROUP = 'custom';

const YEAR_GROUPS = [
  'Nursery',
  'Reception',
  ...Array.from({ length: 13 }, (_, index) => `Year ${index + 1}`),
];

export const YEAR_GROUP_OPTIONS = [
  ...YEAR_GROUPS.map((yearGroup) => ({ value: yearGroup, label: yearGroup })),
  { value: CUSTOM_YEAR_GROUP, label: 'Something else' },
];

/** @param {import('../../api/children').Child[]} siblings */
export function createEmptyValues(siblings) {
  const usedColours = siblings.map((sibling) => sibling.colour);
  const colour = CHILD_COLOURS.find((key) => !usedColours.includes(key)) ?? CHILD_COLOURS[0];
  return { name: '', yearGroup: '', customYearGroup: '', school: '', classNames: '', colour };
}

/** @param {import('../../api/children').Child} child */
export function convertChildToValues({ name, yearGroup, school, classNames, colour }) {
  const isCustom = !YEAR_GROUPS.includes(yearGroup);
  return {
    name,
    yearGroup: isCustom ? CUSTOM_YEAR_GROUP : yearGroup,
    customYearGroup: isCustom ? yearGroup : '',
    school: school ?? '',
    classNames: classNames.join(', '),
    colour,
  };
}

/** @returns {import('../../api/schema').components['schemas']['ChildInput']} */
export function convertValuesToChild({ yearGroup, customYearGroup, classNames, ...values }) {
  return {
    ...values,
    yearGroup: yearGroup === CUSTOM_YEAR_GROUP ? customYearGroup : yearGroup,
    classNames: classNames
      .split(/[,;]/)
      .map((className) => className.trim())
      .filter(Boolean),
  };
}
