import { expect, type Page } from '@playwright/test';
import { escapeRegExp, flattenObject } from 'es-toolkit';
import type { Language } from '../../../protocol/languages';
import { TRANSLATION_LOADERS } from '../../../src/i18n/locales';
import type { TourAction, TourContext } from './tour';

/** A translation key, or a pattern for the user's own text. */
type Text = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** A placeholder of the translation matches anything. */
function createPattern(text: Text, language: Language): RegExp {
  if (text instanceof RegExp) return text;
  const translation = flattenObject(TRANSLATION_LOADERS[language]())[text];
  if (!translation) throw new Error(`Unknown translation key: ${text}`);
  const literals = translation.split(/\{\{.*?\}\}/).map(escapeRegExp);
  return new RegExp(`^\\W*${literals.join('.+').replace(/\s/g, '\\s')}`);
}

/** Returns the first control whose name starts with `text`. An open sheet hides those beneath it. */
export function getControl({ device, language }: TourContext, text: Text, role: Role = 'button') {
  return device.page.getByRole(role, { name: createPattern(text, language) }).first();
}

export function pressControl(text: Text, role?: Role): TourAction {
  return (context) => getControl(context, text, role).click();
}

export function fillField(text: Text, value: string): TourAction {
  return (context) =>
    getControl(context, text, 'textbox')
      .or(getControl(context, text, 'searchbox'))
      .fill(value);
}

export function expectControl(text: Text, role?: Role): TourAction {
  return (context) => expect(getControl(context, text, role)).toBeVisible();
}

export function expectHeading(text: Text): TourAction {
  return expectControl(text, 'heading');
}

export function expectText(text: Text): TourAction {
  return ({ device, language }) =>
    expect(
      device.page.getByText(createPattern(text, language)).filter({ visible: true }).first(),
    ).toBeVisible();
}

export function chooseFile(text: Text, fileName: string, content: string): TourAction {
  return (context) =>
    context.device.pickFile(getControl(context, text), { fileName, bytes: Buffer.from(content) });
}

export const goBack = pressControl('common.back');
export const closeScreen = pressControl('common.close');
export const openMenu = pressControl('common.moreActions');
export const openSettings = pressControl('settings.title');

export const expectSheet: TourAction = ({ device }) => expect(device.page.getByRole('dialog')).toBeVisible();

export const expectNoSheet: TourAction = ({ device }) => expect(device.page.getByRole('dialog')).toBeHidden();

export const closeSheet: TourAction = async (context) => {
  await closeScreen(context);
  await expectNoSheet(context);
};
