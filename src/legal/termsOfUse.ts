import type { LegalDocument } from './LegalDocument';

export const TERMS_OF_USE: LegalDocument = {
  updatedOn: '2027-01-10',
  texts: {
    en: {
      summary:
        'Dhuri is a marketplace where businesses in India buy industrial supplies from verified sellers. By signing in, you accept these terms for yourself and for the company that you represent.',
      sections: [
        {
          heading: 'Your account',
          paragraphs: [
            'You need an Indian mobile number and the GSTIN of a business that you are allowed to act for. Keep your sign-in codes to yourself.',
            'The team manager decides who belongs to the company. The company is responsible for the orders and quotes of every member.',
          ],
        },
        {
          heading: 'Who sells to you',
          paragraphs: [
            'You buy from the seller named on the product or quote. That seller answers for the goods, their description, any warranty and the tax invoice. Dhuri reviews each seller before it can sell, and can withdraw that approval.',
          ],
        },
        {
          heading: 'Prices and GST',
          paragraphs: [
            'Listed prices exclude GST and shipping. Checkout shows the full amount, and asks you to confirm again if it has changed. There is no minimum order.',
            "The seller's state and the delivery state decide whether you pay IGST, or CGST and SGST. You are responsible for a correct GSTIN and address, and for your input tax credit claim.",
          ],
        },
        {
          heading: 'Payment and credit',
          paragraphs: [
            'An online order that is not paid within 30 minutes is cancelled. A payment that arrives after that is refunded.',
            'Dhuri approves credit limits and can change them. A shipment on credit is due the agreed number of days after its invoice date, or after delivery if it has no invoice.',
          ],
        },
        {
          heading: 'Delivery and cancellation',
          paragraphs: [
            'Each seller ships its own part of an order. Delivery dates are estimates. Until the seller accepts a shipment, you can cancel it and the seller can reject it. You then get back its goods, shipping and GST amounts, as a refund or as credit.',
          ],
        },
        {
          heading: 'Purchase protection',
          paragraphs: [
            "Report damaged, wrong or missing goods within 7 days of delivery. You can report a shipment that has not arrived once its delivery date has passed. Dhuri decides the claim and can refund up to the shipment's total.",
          ],
        },
        {
          heading: 'Quotes',
          paragraphs: [
            'A quote holds until its validity date. An accepted quote is ordered whole, at the quoted prices and quantities. Attach only drawings and photos that you may share, because every verified seller in the category can see them.',
          ],
        },
        {
          heading: 'If you sell',
          paragraphs: [
            "Sell only genuine goods that you may lawfully supply. Keep shipment updates true, and upload a valid GST invoice for each shipment. Use a buyer's details and drawings only to quote and to deliver.",
          ],
        },
        {
          heading: 'Leaving and complaints',
          paragraphs: [
            'You can leave at any time with Delete my data. Amounts that your company owes remain due. Indian law governs these terms. For a complaint, write to the grievance officer below.',
          ],
        },
      ],
    },
    hi: {
      summary:
        'धुरी एक मार्केटप्लेस है जहाँ भारत के कारोबार वेरिफ़ाइड विक्रेताओं से औद्योगिक सामान ख़रीदते हैं। साइन इन करके आप अपनी और अपनी कंपनी की ओर से ये शर्तें मानते हैं।',
      sections: [
        {
          heading: 'आपका अकाउंट',
          paragraphs: [
            'आपके पास भारतीय मोबाइल नंबर और उस कारोबार का GSTIN होना चाहिए जिसकी ओर से काम करने का आपको अधिकार है। साइन-इन कोड किसी को न बताएँ।',
            'कंपनी में कौन रहेगा, यह टीम मैनेजर तय करता है। हर सदस्य के ऑर्डर और कोटेशन की ज़िम्मेदारी कंपनी की है।',
          ],
        },
        {
          heading: 'आपको कौन बेचता है',
          paragraphs: [
            'आप उस विक्रेता से ख़रीदते हैं जिसका नाम प्रोडक्ट या कोटेशन पर है। माल, उसके विवरण, वारंटी और टैक्स इनवॉइस की ज़िम्मेदारी उसी की है। धुरी बेचने से पहले हर विक्रेता की जाँच करता है और मंज़ूरी वापस भी ले सकता है।',
          ],
        },
        {
          heading: 'दाम और GST',
          paragraphs: [
            'लिस्ट में दिए दाम में GST और शिपिंग शामिल नहीं हैं। चेकआउट पर पूरी रक़म दिखती है, और बदलने पर आपसे दोबारा पुष्टि ली जाती है। कोई न्यूनतम ऑर्डर नहीं है।',
            'IGST लगेगा या CGST और SGST, यह विक्रेता के राज्य और डिलीवरी के राज्य से तय होता है। सही GSTIN, सही पते और अपने इनपुट टैक्स क्रेडिट के दावे की ज़िम्मेदारी आपकी है।',
          ],
        },
        {
          heading: 'पेमेंट और क्रेडिट',
          paragraphs: [
            'जिस ऑनलाइन ऑर्डर का पेमेंट 30 मिनट में नहीं होता, वह रद्द हो जाता है। उसके बाद पहुँचा पेमेंट लौटा दिया जाता है।',
            'क्रेडिट लिमिट धुरी मंज़ूर करता है और बदल सकता है। क्रेडिट पर लिए शिपमेंट का भुगतान इनवॉइस की तारीख़ से, या इनवॉइस न हो तो डिलीवरी से, तय दिनों में करना होता है।',
          ],
        },
        {
          heading: 'डिलीवरी और रद्द करना',
          paragraphs: [
            'हर विक्रेता ऑर्डर का अपना हिस्सा ख़ुद भेजता है। डिलीवरी की तारीख़ें अनुमानित हैं। विक्रेता के स्वीकार करने तक आप शिपमेंट रद्द कर सकते हैं और विक्रेता उसे अस्वीकार कर सकता है। तब माल, शिपिंग और GST की रक़म रिफ़ंड या क्रेडिट के रूप में वापस मिलती है।',
          ],
        },
        {
          heading: 'ख़रीद सुरक्षा',
          paragraphs: [
            'टूटा, ग़लत या न मिला माल डिलीवरी के 7 दिन के अंदर रिपोर्ट करें। जो शिपमेंट नहीं पहुँचा, उसे डिलीवरी की तारीख़ निकलने के बाद रिपोर्ट कर सकते हैं। क्लेम का फ़ैसला धुरी करता है और शिपमेंट की कुल रक़म तक रिफ़ंड दे सकता है।',
          ],
        },
        {
          heading: 'कोटेशन',
          paragraphs: [
            'कोटेशन अपनी वैधता की तारीख़ तक लागू रहता है। स्वीकार किया कोटेशन उसी दाम और मात्रा पर पूरा ऑर्डर होता है। वही ड्रॉइंग और फ़ोटो लगाएँ जिन्हें आप साझा कर सकते हैं, क्योंकि उस कैटेगरी का हर वेरिफ़ाइड विक्रेता उन्हें देख सकता है।',
          ],
        },
        {
          heading: 'अगर आप बेचते हैं',
          paragraphs: [
            'सिर्फ़ असली माल बेचें जिसे बेचने की आपको क़ानूनी अनुमति है। शिपमेंट के अपडेट सही रखें और हर शिपमेंट का वैध GST इनवॉइस अपलोड करें। खरीदार की जानकारी और ड्रॉइंग सिर्फ़ कोटेशन और डिलीवरी के लिए इस्तेमाल करें।',
          ],
        },
        {
          heading: 'छोड़ना और शिकायतें',
          paragraphs: [
            'आप “मेरा डेटा डिलीट करें” से कभी भी धुरी छोड़ सकते हैं। कंपनी का बकाया फिर भी चुकाना होगा। इन शर्तों पर भारतीय क़ानून लागू है। शिकायत के लिए नीचे दिए शिकायत अधिकारी को लिखें।',
          ],
        },
      ],
    },
  },
};
