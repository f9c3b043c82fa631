import { distanceM, type Position } from './geo';
import type { Currency } from './money';
import type { Localized } from './vocabulary';

export interface City extends Position {
  id: string;
  name: Localized;
  timeZone: string;
  currency: Currency;
}

type CityRow = [en: string, ar: string, lat: number, lng: number];

function citiesOf(
  timeZone: string,
  currency: Currency,
  rows: CityRow[],
): City[] {
  return rows.map(([en, ar, lat, lng]) => ({
    id: en.toLowerCase().replace(/\W+/g, '-'),
    name: { ar, en },
    lat,
    lng,
    timeZone,
    currency,
  }));
}

/** The region's main cities, for the picker, the map's labels and a new venue's defaults. */
export const CITIES: readonly City[] = [
  ...citiesOf('Asia/Riyadh', 'SAR', [
    ['Riyadh', 'الرياض', 24.7136, 46.6753],
    ['Jeddah', 'جدة', 21.5433, 39.1728],
    ['Makkah', 'مكة المكرمة', 21.4225, 39.8262],
    ['Madinah', 'المدينة المنورة', 24.4672, 39.6111],
    ['Dammam', 'الدمام', 26.4207, 50.0888],
    ['Khobar', 'الخبر', 26.2794, 50.2083],
    ['Al Ahsa', 'الأحساء', 25.3833, 49.5861],
    ['Taif', 'الطائف', 21.2703, 40.4158],
    ['Buraidah', 'بريدة', 26.326, 43.975],
    ['Tabuk', 'تبوك', 28.3838, 36.555],
    ['Abha', 'أبها', 18.2164, 42.5053],
    ['Hail', 'حائل', 27.5219, 41.6907],
    ['Jazan', 'جازان', 16.8892, 42.5611],
  ]),
  ...citiesOf('Asia/Dubai', 'AED', [
    ['Dubai', 'دبي', 25.2048, 55.2708],
    ['Abu Dhabi', 'أبوظبي', 24.4539, 54.3773],
    ['Sharjah', 'الشارقة', 25.3463, 55.4209],
    ['Al Ain', 'العين', 24.2075, 55.7447],
  ]),
  ...citiesOf('Asia/Kuwait', 'KWD', [
    ['Kuwait City', 'مدينة الكويت', 29.3697, 47.9783],
  ]),
  ...citiesOf('Africa/Cairo', 'EGP', [
    ['Cairo', 'القاهرة', 30.0444, 31.2357],
    ['Alexandria', 'الإسكندرية', 31.2001, 29.9187],
    ['Mansoura', 'المنصورة', 31.0409, 31.3785],
    ['Aswan', 'أسوان', 24.0889, 32.8998],
  ]),
  ...citiesOf('Asia/Qatar', 'QAR', [['Doha', 'الدوحة', 25.2854, 51.531]]),
  ...citiesOf('Asia/Bahrain', 'BHD', [['Manama', 'المنامة', 26.2235, 50.5876]]),
  ...citiesOf('Asia/Muscat', 'OMR', [
    ['Muscat', 'مسقط', 23.588, 58.3829],
    ['Salalah', 'صلالة', 17.0194, 54.0897],
  ]),
  ...citiesOf('Asia/Amman', 'JOD', [
    ['Amman', 'عمّان', 31.9539, 35.9106],
    ['Irbid', 'إربد', 32.5556, 35.85],
  ]),
  ...citiesOf('Asia/Baghdad', 'IQD', [
    ['Baghdad', 'بغداد', 33.3152, 44.3661],
    ['Basra', 'البصرة', 30.5085, 47.7804],
    ['Erbil', 'أربيل', 36.1911, 44.0092],
  ]),
  ...citiesOf('Asia/Beirut', 'LBP', [['Beirut', 'بيروت', 33.8938, 35.5018]]),
  ...citiesOf('Asia/Damascus', 'SYP', [
    ['Damascus', 'دمشق', 33.5138, 36.2765],
    ['Aleppo', 'حلب', 36.2021, 37.1343],
  ]),
  ...citiesOf('Asia/Hebron', 'ILS', [
    ['Ramallah', 'رام الله', 31.9038, 35.2034],
  ]),
  ...citiesOf('Asia/Aden', 'YER', [
    ['Sanaa', 'صنعاء', 15.3694, 44.191],
    ['Aden', 'عدن', 12.7855, 45.0187],
  ]),
  ...citiesOf('Africa/Khartoum', 'SDG', [
    ['Khartoum', 'الخرطوم', 15.5007, 32.5599],
  ]),
  ...citiesOf('Africa/Tripoli', 'LYD', [
    ['Tripoli', 'طرابلس', 32.8872, 13.1913],
    ['Benghazi', 'بنغازي', 32.1167, 20.0667],
  ]),
  ...citiesOf('Africa/Tunis', 'TND', [['Tunis', 'تونس', 36.8065, 10.1815]]),
  ...citiesOf('Africa/Algiers', 'DZD', [
    ['Algiers', 'الجزائر', 36.7538, 3.0588],
    ['Oran', 'وهران', 35.6971, -0.6308],
  ]),
  ...citiesOf('Africa/Casablanca', 'MAD', [
    ['Casablanca', 'الدار البيضاء', 33.5731, -7.5898],
    ['Rabat', 'الرباط', 34.0209, -6.8416],
    ['Marrakesh', 'مراكش', 31.6295, -7.9811],
  ]),
  ...citiesOf('Africa/Nouakchott', 'MRU', [
    ['Nouakchott', 'نواكشوط', 18.0735, -15.9582],
  ]),
  ...citiesOf('Africa/Mogadishu', 'SOS', [
    ['Mogadishu', 'مقديشو', 2.0469, 45.3182],
  ]),
  ...citiesOf('Africa/Djibouti', 'DJF', [
    ['Djibouti', 'جيبوتي', 11.5721, 43.1456],
  ]),
  ...citiesOf('Indian/Comoro', 'KMF', [
    ['Moroni', 'موروني', -11.7172, 43.2473],
  ]),
];

export function nearestCity(position: Position): City {
  return CITIES.reduce((nearest, city) =>
    distanceM(position, city) < distanceM(position, nearest) ? city : nearest,
  );
}
