import { formatRupees, getTradeName } from '@dhuri/domain';
import type { Language } from '../../db/schema/companies';
import type { NotificationContent, NotificationType } from './notification-content';

type Templates = Record<NotificationType, [title: string, body: string]>;

const ENGLISH: Templates = {
  'order.placed': ['New order {reference}', '{company} ordered goods worth {amount}. Accept or reject the order.'],
  'order.expired': ['Order {reference} was cancelled', 'The payment did not arrive within 30 minutes.'],
  'suborder.accepted': ['Order {reference} accepted', '{company} is getting your shipment ready.'],
  'suborder.rejected': ['Shipment rejected in {reference}', '{company} cannot supply it. Open the order to see why.'],
  'suborder.shipped': ['Order {reference} shipped', 'Your shipment from {company} is on its way.'],
  'suborder.in_transit': ['Tracking update for {reference}', 'Your shipment from {company} is in transit.'],
  'suborder.delivered': [
    'Order {reference} delivered',
    'Check the goods from {company}. You have 7 days to report a problem.',
  ],
  'suborder.cancelled': ['Shipment cancelled in {reference}', 'Open the order for the details.'],
  'invoice.uploaded': ['GST invoice for {reference}', 'The invoice from {company} is ready to download.'],
  'refund.paid': ['{amount} refunded', 'The refund for order {reference} has been sent.'],
  'claim.opened': ['Problem reported in {reference}', '{company} reported a problem with this shipment.'],
  'claim.resolved': ['Claim resolved for {reference}', 'Open the order to see the outcome.'],
  'claim.rejected': ['Claim declined for {reference}', 'Open the order to see why.'],
  'rfq.created': ['New request {reference}', 'A buyer wants quotes in one of your categories.'],
  'rfq.withdrawn': ['Request {reference} withdrawn', 'The buyer no longer needs quotes for it.'],
  'quote.sent': ['New quote for {reference}', '{company} quoted {amount} with shipping and GST.'],
  'quote.revised': ['Revised quote for {reference}', '{company} now quotes {amount} with shipping and GST.'],
  'quote.accepted': ['Your quote for {reference} won', '{company} accepted it. The order follows once they check out.'],
  'quote.lost': ['Request {reference} is decided', 'The buyer chose another quote.'],
  'ticket.replied': ['Support replied', 'There is a new message in {reference}.'],
  'ticket.closed': ['Support closed {reference}', 'Write to us again if you need more help.'],
  'company.verified': ['You are a verified seller', 'You can now receive orders and send quotes.'],
  'company.rejected': ['We could not verify your company', 'See the reason, correct your details and send them again.'],
  'credit.updated': ['Credit limit updated', 'Your credit limit is now {amount}.'],
  'credit.repaid': ['Repayment received', '{amount} was credited to your account.'],
};

const HINDI: Templates = {
  'order.placed': ['नया ऑर्डर {reference}', '{company} ने {amount} का माल ऑर्डर किया है। इसे स्वीकार या अस्वीकार करें।'],
  'order.expired': ['ऑर्डर {reference} रद्द हो गया', '30 मिनट में पेमेंट नहीं मिला।'],
  'suborder.accepted': ['ऑर्डर {reference} स्वीकार हुआ', '{company} आपका शिपमेंट तैयार कर रहा है।'],
  'suborder.rejected': ['{reference} का शिपमेंट अस्वीकार हुआ', '{company} यह माल नहीं दे सकता। कारण ऑर्डर में देखें।'],
  'suborder.shipped': ['ऑर्डर {reference} भेज दिया गया', '{company} से आपका शिपमेंट निकल चुका है।'],
  'suborder.in_transit': ['{reference} का ट्रैकिंग अपडेट', '{company} से आपका शिपमेंट रास्ते में है।'],
  'suborder.delivered': ['ऑर्डर {reference} डिलीवर हुआ', '{company} का माल जाँच लें। समस्या बताने के लिए 7 दिन हैं।'],
  'suborder.cancelled': ['{reference} का शिपमेंट रद्द हुआ', 'पूरी जानकारी ऑर्डर में देखें।'],
  'invoice.uploaded': ['{reference} का GST इनवॉइस', '{company} का इनवॉइस डाउनलोड के लिए तैयार है।'],
  'refund.paid': ['{amount} का रिफ़ंड हुआ', 'ऑर्डर {reference} का रिफ़ंड भेज दिया गया है।'],
  'claim.opened': ['{reference} में समस्या बताई गई', '{company} ने इस शिपमेंट में समस्या बताई है।'],
  'claim.resolved': ['{reference} का क्लेम निपट गया', 'नतीजा ऑर्डर में देखें।'],
  'claim.rejected': ['{reference} का क्लेम नामंज़ूर हुआ', 'कारण ऑर्डर में देखें।'],
  'rfq.created': ['नई रिक्वेस्ट {reference}', 'एक खरीदार को आपकी कैटेगरी में कोटेशन चाहिए।'],
  'rfq.withdrawn': ['रिक्वेस्ट {reference} वापस ली गई', 'खरीदार को अब इसके कोटेशन नहीं चाहिए।'],
  'quote.sent': ['{reference} पर नया कोटेशन', '{company} का दाम शिपिंग और GST के साथ {amount} है।'],
  'quote.revised': ['{reference} का कोटेशन बदला', '{company} का नया दाम शिपिंग और GST के साथ {amount} है।'],
  'quote.accepted': ['{reference} पर आपका कोटेशन चुना गया', '{company} ने इसे स्वीकार किया। उनके चेकआउट के बाद ऑर्डर आएगा।'],
  'quote.lost': ['रिक्वेस्ट {reference} का फ़ैसला हुआ', 'खरीदार ने दूसरा कोटेशन चुना।'],
  'ticket.replied': ['सपोर्ट ने जवाब दिया', '{reference} में नया मैसेज है।'],
  'ticket.closed': ['सपोर्ट ने {reference} बंद किया', 'और मदद चाहिए तो हमें फिर लिखें।'],
  'company.verified': ['आप वेरिफ़ाइड विक्रेता हैं', 'अब आप ऑर्डर ले सकते हैं और कोटेशन भेज सकते हैं।'],
  'company.rejected': ['आपकी कंपनी वेरिफ़ाई नहीं हो सकी', 'कारण देखें, जानकारी सुधारें और फिर भेजें।'],
  'credit.updated': ['क्रेडिट लिमिट बदली', 'आपकी क्रेडिट लिमिट अब {amount} है।'],
  'credit.repaid': ['पेमेंट मिल गया', 'आपके अकाउंट में {amount} जमा हुए।'],
};

const TEMPLATES: Record<Language, Templates> = { en: ENGLISH, hi: HINDI };

/** Renders the text for both the notification list and the push message. */
export function renderNotification(content: NotificationContent, language: Language): { title: string; body: string } {
  const values: Record<string, string> = {
    reference: content.reference ?? '',
    company: getTradeName(content.companyName ?? ''),
    amount: formatRupees(content.amountPaise ?? 0),
  };
  const fillTemplate = (template: string): string =>
    template.replace(/\{(\w+)\}/g, (_match, name: string) => values[name] ?? '');

  const [title, body] = TEMPLATES[language][content.type];
  return { title: fillTemplate(title), body: fillTemplate(body) };
}
