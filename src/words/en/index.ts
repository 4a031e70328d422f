import { admin } from './admin';
import { bill } from './bill';
import { calendar } from './calendar';
import { closures } from './closures';
import { counts } from './counts';
import { diary } from './diary';
import { events } from './events';
import { forms } from './forms';
import { monthEnd } from './month-end';
import { notices } from './notices';
import { orders } from './orders';
import { papers } from './papers';
import { payments } from './payments';
import { ranks } from './ranks';
import { recovery } from './recovery';
import { rules } from './rules';
import { sales } from './sales';
import { sheets } from './sheets';
import { shell } from './shell';
import { terms } from './terms';

export default {
  admin,
  bill,
  calendar,
  closures,
  counts,
  diary,
  events,
  forms,
  monthEnd,
  notices,
  orders,
  papers,
  payments,
  ranks,
  recovery,
  rules,
  sales,
  sheets,
  shell,
  terms,
};
