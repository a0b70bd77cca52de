import { account } from './account';
import { auth } from './auth';
import { budgetPdfs } from './budgetPdfs';
import { budgets } from './budgets';
import { catalogue } from './catalogue';
import { catalogueImports } from './catalogueImports';
import { clients } from './clients';
import { common } from './common';
import { companies } from './companies';
import { contracts } from './contracts';
import { dashboard } from './dashboard';
import { estimates } from './estimates';
import { media } from './media';
import { messages } from './messages';
import { moneyEntries } from './moneyEntries';
import { more } from './more';
import { notifications } from './notifications';
import { offline } from './offline';
import { portal } from './portal';
import { projects } from './projects';
import { purchases } from './purchases';
import { reports } from './reports';
import { training } from './training';

export const es = {
  account,
  auth,
  budgetPdfs,
  budgets,
  catalogue,
  catalogueImports,
  clients,
  common,
  companies,
  contracts,
  dashboard,
  estimates,
  media,
  messages,
  moneyEntries,
  more,
  notifications,
  offline,
  portal,
  projects,
  purchases,
  reports,
  training,
};
