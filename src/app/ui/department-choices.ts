import { DEPARTMENTS } from '../../rules/records/vocabulary';
import { message } from '../../words/message';
import { choicesOf } from './field-input';

export const DEPARTMENT_CHOICES = choicesOf(DEPARTMENTS, (department) => message(`terms.department.${department}`));
