import sharp from 'sharp';

import { button, field } from './controls';

/* What an owner does on the business website. The names fit both languages. */

export const DESKTOP = { width: 1280, height: 900 };

export const next = (page) => button(page, /^(Next|التالي)$/).click();

export async function photo(name = 'front.jpg', background = '#B45309') {
  const create = { width: 800, height: 600, channels: 3, background };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

export async function choosePhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Add photos|إضافة صور/).click();
  await (await chooser).setFiles(files);
}

export async function chooseCity(page, city) {
  await button(page, /^(City|المدينة):/).click();
  await page.getByRole('radio', { name: city }).click();
}

/** Fills the first step for a restaurant in Riyadh. */
export async function fillDetails(page) {
  await field(page, /Name in Arabic|الاسم بالعربية/).fill('مطعم السدرة');
  await field(page, /Name in English|الاسم بالإنجليزية/).fill('Sidra Kitchen');
  await page.getByRole('radio', { name: /Restaurant|مطعم/ }).click();
  await field(page, /^(Address|العنوان)$/).fill('طريق التخصصي، العليا');
  await chooseCity(page, /Riyadh|الرياض/);
  await field(page, /Coordinates|الإحداثيات/).fill('٢٤٫٧٠١، ٤٦٫٦٧٢');
}

export async function fillServices(page, price = '٢٥') {
  await field(page, /How many customers|كم عميلًا/).fill('٨');
  await field(page, /Price|السعر/).fill(price);
}
