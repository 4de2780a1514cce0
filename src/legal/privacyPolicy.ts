import type { LegalDocument } from './LegalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  updatedOn: '2027-01-10',
  texts: {
    en: {
      summary:
        'Dhuri collects what it needs to run your orders. We do not sell your data and we show no advertisements.',
      sections: [
        {
          heading: 'What we collect',
          paragraphs: [
            "About you: your mobile number, name and language, and your phone's notification token. About your company: its legal name, GSTIN, addresses and delivery contacts, and the numbers that it invites.",
            'We store your cart, orders, quotes, claims, credit statement and support messages, with the files that you attach. We use your IP address to limit sign-in attempts.',
          ],
        },
        {
          heading: 'Location, camera and files',
          paragraphs: [
            'The app reads your location only when you ask it to find your pin code, and your position is not stored. It uses the camera and your files only when you attach something. Everything else works if you refuse.',
          ],
        },
        {
          heading: 'Who sees it',
          paragraphs: [
            "Your colleagues see your name and number, and the company's orders, quotes, addresses and credit. They do not see your cart or support messages.",
            "Verified sellers in a category see its quote requests and their attachments, without your number. Once you order, the seller gets your company's details, the delivery address and the delivery contact, or your name and number if the address has no contact. Dhuri staff see what they need for verification, support, claims and credit.",
          ],
        },
        {
          heading: 'Service providers',
          paragraphs: [
            "An SMS provider gets your number to send codes and invitations. A push provider delivers notifications. You enter card and bank details on the payment provider's page, and they never reach Dhuri.",
            'Google Maps draws the map of a pin code. Sentry receives crash reports with a random user id and technical details of the phone, without your number or GSTIN.',
          ],
        },
        {
          heading: 'On your phone',
          paragraphs: [
            'The app saves recent screens, drafts and downloads so that it works offline. Signing out erases them.',
          ],
        },
        {
          heading: 'Deleting your data',
          paragraphs: [
            "Delete my data, under Account, signs you out everywhere and erases your name, number, cart, notifications and support messages. If you are the company's last member, its addresses, quote requests and listings are erased too.",
            "Tax law requires us to keep orders and invoices, and unpaid credit stays on record. They name the company, not you. A delivery contact is erased once the order's shipments end. An invoice stays exactly as the seller issued it.",
          ],
        },
        {
          heading: 'Your choices',
          paragraphs: [
            'You can change your name and addresses under Account. To get a copy of your data, correct it or complain about its use, write to the grievance officer below.',
          ],
        },
      ],
    },
    hi: {
      summary: 'धुरी उतनी ही जानकारी लेता है जितनी आपके ऑर्डर के लिए ज़रूरी है। हम आपका डेटा नहीं बेचते और विज्ञापन नहीं दिखाते।',
      sections: [
        {
          heading: 'हम क्या जानकारी लेते हैं',
          paragraphs: [
            'आपके बारे में: मोबाइल नंबर, नाम, भाषा और फ़ोन का नोटिफ़िकेशन टोकन। कंपनी के बारे में: क़ानूनी नाम, GSTIN, पते, डिलीवरी संपर्क और वे नंबर जिन्हें वह इनवाइट करती है।',
            'हम आपका कार्ट, ऑर्डर, कोटेशन, क्लेम, क्रेडिट स्टेटमेंट, सपोर्ट मैसेज और आपकी लगाई फ़ाइलें रखते हैं। साइन-इन की कोशिशों को सीमित करने के लिए हम आपका IP पता इस्तेमाल करते हैं।',
          ],
        },
        {
          heading: 'लोकेशन, कैमरा और फ़ाइलें',
          paragraphs: [
            'ऐप आपकी लोकेशन तभी पढ़ता है जब आप उससे पिन कोड ढूँढने को कहते हैं, और लोकेशन सेव नहीं होती। कैमरा और फ़ाइलें तभी इस्तेमाल होती हैं जब आप कुछ अटैच करते हैं। मना करने पर भी बाक़ी सब चलता है।',
          ],
        },
        {
          heading: 'इसे कौन देखता है',
          paragraphs: [
            'आपके साथी आपका नाम और नंबर, और कंपनी के ऑर्डर, कोटेशन, पते और क्रेडिट देखते हैं। आपका कार्ट और सपोर्ट मैसेज उन्हें नहीं दिखते।',
            'किसी कैटेगरी के वेरिफ़ाइड विक्रेता उसकी कोटेशन रिक्वेस्ट और अटैचमेंट देखते हैं, पर आपका नंबर नहीं। ऑर्डर के बाद विक्रेता को कंपनी की जानकारी, डिलीवरी का पता और संपर्क मिलता है। पते में संपर्क न हो तो आपका नाम और नंबर जाता है। धुरी का स्टाफ़ वही देखता है जो वेरिफ़िकेशन, सपोर्ट, क्लेम और क्रेडिट के लिए ज़रूरी है।',
          ],
        },
        {
          heading: 'सेवा देने वाली कंपनियाँ',
          paragraphs: [
            'कोड और इनवाइट भेजने के लिए SMS कंपनी को आपका नंबर मिलता है। नोटिफ़िकेशन एक पुश सेवा पहुँचाती है। कार्ड और बैंक की जानकारी आप पेमेंट कंपनी के पेज पर डालते हैं, और वह धुरी तक कभी नहीं आती।',
            'पिन कोड का नक्शा Google Maps दिखाता है। ऐप क्रैश होने पर Sentry को एक रैंडम यूज़र आईडी और फ़ोन की तकनीकी जानकारी मिलती है, आपका नंबर या GSTIN नहीं।',
          ],
        },
        {
          heading: 'आपके फ़ोन पर',
          paragraphs: ['ऑफ़लाइन चलने के लिए ऐप हाल की स्क्रीन, ड्राफ़्ट और डाउनलोड सेव करता है। साइन आउट करने पर ये मिट जाते हैं।'],
        },
        {
          heading: 'अपना डेटा डिलीट करना',
          paragraphs: [
            'अकाउंट में “मेरा डेटा डिलीट करें” आपको हर जगह से साइन आउट करता है और आपका नाम, नंबर, कार्ट, नोटिफ़िकेशन और सपोर्ट मैसेज मिटा देता है। अगर आप कंपनी के आख़िरी सदस्य हैं, तो उसके पते, कोटेशन रिक्वेस्ट और लिस्टिंग भी मिट जाती हैं।',
            'टैक्स क़ानून के तहत हमें ऑर्डर और इनवॉइस रखने पड़ते हैं, और बकाया क्रेडिट रिकॉर्ड में रहता है। इनमें कंपनी का नाम होता है, आपका नहीं। ऑर्डर के शिपमेंट पूरे होने पर डिलीवरी संपर्क मिटा दिया जाता है। इनवॉइस वैसा ही रहता है जैसा विक्रेता ने जारी किया।',
          ],
        },
        {
          heading: 'आपके अधिकार',
          paragraphs: [
            'अपना नाम और पते आप अकाउंट में बदल सकते हैं। अपने डेटा की कॉपी, उसमें सुधार या उसके इस्तेमाल की शिकायत के लिए नीचे दिए शिकायत अधिकारी को लिखें।',
          ],
        },
      ],
    },
  },
};
