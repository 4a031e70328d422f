import { message } from '../../rules/words/message';
import { DEPARTMENTS } from '../../rules/words/vocabulary';
import { choicesOf } from './field-input';

export const DEPARTMENT_CHOICES = choicesOf(DEPARTMENTS, (department) => message(`terms.department.${department}`));
