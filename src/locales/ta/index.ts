import account from './account.json';
import activity from './activity.json';
import assign from './assign.json';
import auth from './auth.json';
import business from './business.json';
import collectionCard from './collectionCard.json';
import common from './common.json';
import customers from './customers.json';
import dashboard from './dashboard.json';
import day from './day.json';
import domain from './domain.json';
import errors from './errors.json';
import flags from './flags.json';
import holidays from './holidays.json';
import importSection from './import.json';
import lines from './lines.json';
import loans from './loans.json';
import permissions from './permissions.json';
import photo from './photo.json';
import privacy from './privacy.json';
import receipt from './receipt.json';
import reconciliation from './reconciliation.json';
import reports from './reports.json';
import review from './review.json';
import route from './route.json';
import settings from './settings.json';
import staff from './staff.json';
import subscription from './subscription.json';
import sync from './sync.json';
import tabs from './tabs.json';
import today from './today.json';
import validation from './validation.json';
import visit from './visit.json';

export default {
  account,
  activity,
  assign,
  auth,
  business,
  collectionCard,
  common,
  customers,
  dashboard,
  day,
  domain,
  errors,
  flags,
  holidays,
  import: importSection,
  lines,
  loans,
  permissions,
  photo,
  privacy,
  receipt,
  reconciliation,
  reports,
  review,
  route,
  settings,
  staff,
  subscription,
  sync,
  tabs,
  today,
  validation,
  visit,
};
