import type { Target } from '../../rules/records/changes';
import { newId } from '../data/ids';

export const newTarget = (): Target => ({ id: newId(), version: 0 });
