import auth from './auth.json';
import backup from './backup.json';
import bags from './bags.json';
import common from './common.json';
import csv from './csv.json';
import deletion from './deletion.json';
import due from './due.json';
import entries from './entries.json';
import errors from './errors.json';
import files from './files.json';
import labels from './labels.json';
import lock from './lock.json';
import markup from './markup.json';
import meters from './meters.json';
import parts from './parts.json';
import photos from './photos.json';
import privacy from './privacy.json';
import projects from './projects.json';
import reassembly from './reassembly.json';
import repeats from './repeats.json';
import report from './report.json';
import scanner from './scanner.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';
import tags from './tags.json';
import tasks from './tasks.json';
import time from './time.json';
import timeOverview from './timeOverview.json';
import validation from './validation.json';
import welcome from './welcome.json';

export const en = {
  auth,
  backup,
  bags,
  common,
  csv,
  deletion,
  due,
  entries,
  errors,
  files,
  labels,
  lock,
  markup,
  meters,
  parts,
  photos,
  privacy,
  projects,
  reassembly,
  repeats,
  report,
  scanner,
  search,
  settings,
  sync,
  tags,
  tasks,
  time,
  timeOverview,
  validation,
  welcome,
};
