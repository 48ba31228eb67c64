// Steps in the owner's venue and court editors. Labels match both languages, for the screenshots.
import path from 'node:path';
import { expect } from '@playwright/test';
import { rootDirectory } from '../../scripts/environment.mjs';
import { getButton, getRadio } from './booking.mjs';
import { getSystemSheet } from './device.mjs';

export const NEW_VENUE_NAME = 'Areia do Largo';

const DEFAULT_PLACE = 'Pinheiros, São Paulo - SP';

export const getTab = (page, name) => page.getByRole('tab', { name });
export const getTextField = (page, name) => page.getByRole('textbox', { name });
export const getBasePriceField = page => getTextField(page, /Preço padrão|Default price/);
export const pressBack = page => getButton(page, /^(Voltar|Back)$/).click();
export const pressContinue = page => getButton(page, /^(Continuar|Continue)$/).click();
export const saveCourt = page => getButton(page, /Salvar quadra|Save court/).click();

/** Dismisses a toast without waiting for one, since it may have timed out. */
export function dismissToast(page) {
  return getButton(page, /^(Dispensar|Dismiss)$/).evaluateAll(([button]) => button?.click());
}

export function getPicturePath(name) {
  return path.join(rootDirectory, 'server/dev/seed/pictures', `${name}.jpg`);
}

/** From a player's tabs, opens the venue editor and types the details up to the place suggestions. */
export async function startNewVenue(page, place) {
  await getTab(page, /Perfil|Profile/).click();
  await getButton(page, /Tem uma quadra|Own a court/).click();
  await fillVenueDetails(page, place);
}

export async function fillVenueDetails(page, place = DEFAULT_PLACE) {
  await getTextField(page, /Nome da arena|Venue name/).fill(NEW_VENUE_NAME);
  await getTextField(page, /Rua e número|Street and number/).fill('Rua dos Pinheiros, 1200');
  await getTextField(page, /Bairro ou cidade|District or city/).fill(place.toLowerCase());
}

export const getPlaceSuggestion = (page, place = DEFAULT_PLACE) => getButton(page, place).first();
export const openPinStep = page => getButton(page, /Marcar no mapa|Place on the map/).click();
export const confirmPin = page => getButton(page, /Confirmar pino|Confirm pin/).click();

/** Takes a player without venues to the checklist of a new one. */
export async function createVenue(page, place) {
  await startNewVenue(page, place);
  await getPlaceSuggestion(page, place).click();
  await openPinStep(page);
  await confirmPin(page);
  await expect(page.getByText(/^1 (de|of) 4$/)).toBeVisible();
}

export async function pickPhotos(page, files) {
  await getButton(page, /Galeria|Library/).click();
  await getSystemSheet(page, 'Photo library').getByLabel('Image files').setInputFiles(files);
}

export async function pickTime(page, fieldButton, time) {
  await fieldButton.click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

export async function fillCourtDetails(page) {
  await getTextField(page, /Nome da quadra|Court name/).fill('Areia 1');
  await page.getByRole('checkbox', { name: 'Beach Tennis' }).click();
  await getRadio(page, /^(Areia|Sand)$/).click();
}
