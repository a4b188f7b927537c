import admin from './admin.json';
import area from './area.json';
import auth from './auth.json';
import bulk from './bulk.json';
import church from './church.json';
import common from './common.json';
import errors from './errors.json';
import favourites from './favourites.json';
import home from './home.json';
import map from './map.json';
import phone from './phone.json';
import reminders from './reminders.json';
import schedule from './schedule.json';
import scheduleEditor from './scheduleEditor.json';
import search from './search.json';
import settings from './settings.json';
import staff from './staff.json';

export const en = {
  admin,
  area,
  auth,
  bulk,
  church,
  common,
  errors,
  favourites,
  home,
  map,
  phone,
  reminders,
  schedule,
  scheduleEditor,
  search,
  settings,
  staff,
};
