export const notifications = {
  title: 'الإشعارات',
  channel: 'الحجوزات والدور',
  kinds: {
    accepted: 'قُبل طلبك',
    declined: 'اعتذرت المنشأة عن طلبك',
    proposed: 'تقترح المنشأة موعدًا آخر',
    expired: 'انتهت مهلة طلبك',
    cancelled: 'ألغت المنشأة حجزك',
    reminder: 'تذكير: افتح حجزك لتتحقق منه قبل ذهابك',
    requested: 'طلب حجز جديد',
    proposal_accepted: 'قبل العميل الموعد المقترح',
    proposal_declined: 'رفض العميل الموعد المقترح',
    queue_near: 'الرقم %{number}: اقترب دورك',
    queue_called: 'نودي على الرقم %{number}',
  },
  cancelledByCustomer: 'ألغى عميل حجزه',
};
