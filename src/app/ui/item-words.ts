import type { Row } from '../../rules/records/records';
import { DEPARTMENTS, MENU_KINDS } from '../../rules/words/vocabulary';

export const aboutMenuItem = ({ kind, unitPrice, perPerson }: Row<'MenuItem'>): string =>
  `${MENU_KINDS[kind]} · ${unitPrice} ${perPerson ? 'per person' : 'each'}`;

export const aboutRequirementItem = ({ department, unitPrice }: Row<'RequirementItem'>): string =>
  `${DEPARTMENTS[department]} · ${unitPrice}`;
