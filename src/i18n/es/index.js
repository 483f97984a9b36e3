import common from './common.json';
import details from './details.json';
import detection from './detection.json';
import editor from './editor.json';
import errors from './errors.json';
import exportSheet from './export.json';
import home from './home.json';
import pages from './pages.json';
import photos from './photos.json';
import pro from './pro.json';
import settings from './settings.json';
import signatures from './signatures.json';
import stamps from './stamps.json';
import taxForms from './tax-forms.json';
import templates from './templates.json';
import together from './together.json';
import wizard from './wizard.json';

export default {
  common,
  details,
  detection,
  editor,
  errors,
  export: exportSheet,
  home,
  pages,
  photos,
  pro,
  settings,
  signatures,
  stamps,
  taxForms,
  templates,
  together,
  wizard,
};
