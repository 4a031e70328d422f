import type { Component } from '../../rules/records/components';
import type { Row } from '../../rules/records/records';
import { formatted, type Message, message } from '../../words/message';

export const aboutMenuItem = ({
  kind,
  unitPrice: price,
  perPerson,
  category,
  onConsumption,
}: Row<'MenuItem'>): Message =>
  formatted('dots', [
    message(`terms.menuKind.${kind}`),
    category === 'beverage' ? message('terms.category.beverage') : '',
    message(perPerson ? 'shell.item.perPerson' : 'shell.item.each', { price }),
    onConsumption ? message('terms.field.onConsumption') : '',
  ]);

export const componentsInBrief = (components: readonly Component[]): Message =>
  formatted(
    'dots',
    components.map(({ name, time }) => (time ? message('forms.package.at', { time, name }) : name)),
  );

export const aboutRequirementItem = ({ department, unitPrice }: Row<'RequirementItem'>): Message =>
  formatted('dots', [message(`terms.department.${department}`), formatted('amount', unitPrice)]);
