export const calendar = {
  today: 'اليوم',
  tomorrow: 'غدًا',
  weekdayAndDate: '%{weekday} %{date}',
  hijriYear: '%{year} هـ',
  bothDates: '%{gregorian}، الموافق %{hijri}',
  dateAtTime: '%{date} الساعة %{time}',
  cityTime: 'بتوقيت %{city}',
  venueTime: 'بالتوقيت المحلي للمنشأة',
  name: { gregorian: 'ميلادي', hijri: 'هجري' },
  chooseDate: 'اختر التاريخ',
  wholeMonth: 'التقويم',
  previousMonth: 'الشهر السابق',
  nextMonth: 'الشهر التالي',
  mark: { free: 'متاح', full: 'ممتلئ', over: 'انتهى', closed: 'مغلق' },
  occasion: {
    ramadan: 'رمضان',
    eid_al_fitr: 'عيد الفطر',
    arafah: 'يوم عرفة',
    eid_al_adha: 'عيد الأضحى',
  },
};

// Arabic does not abbreviate the names of days and months.
const weekdays = [
  'الأحد',
  'الاثنين',
  'الثلاثاء',
  'الأربعاء',
  'الخميس',
  'الجمعة',
  'السبت',
];
const months = [
  'يناير',
  'فبراير',
  'مارس',
  'أبريل',
  'مايو',
  'يونيو',
  'يوليو',
  'أغسطس',
  'سبتمبر',
  'أكتوبر',
  'نوفمبر',
  'ديسمبر',
];
const hijriMonths = [
  'محرم',
  'صفر',
  'ربيع الأول',
  'ربيع الآخر',
  'جمادى الأولى',
  'جمادى الآخرة',
  'رجب',
  'شعبان',
  'رمضان',
  'شوال',
  'ذو القعدة',
  'ذو الحجة',
];

export const calendarNames = {
  weekdays,
  shortWeekdays: weekdays,
  weekdayInitials: ['ح', 'ن', 'ث', 'ر', 'خ', 'ج', 'س'],
  months,
  shortMonths: months,
  hijriMonths,
  shortHijriMonths: hijriMonths,
};
