export const places = {
  chooseCity: 'اختر مدينة',
  searchCities: 'ابحث عن مدينة',
  clearSearch: 'مسح البحث',
  noCity: 'هذه المدينة ليست في قائمتنا',
  noCityHint: 'تحقق من الاسم، أو ابحث عن أقرب مدينة كبيرة.',
  map: 'الخريطة',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
  pin: 'موقع المنشأة',
  mapCredit: 'بيانات Natural Earth',
};

export const hours = {
  allDay: 'على مدار الساعة',
  closed: 'مغلق',
  everyDay: 'يوميًا',
  passed: 'انقضت هذه التواريخ',
};
