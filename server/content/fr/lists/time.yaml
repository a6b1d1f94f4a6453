label: Time
picker: clock
default: 10:00
items:
  00:00:
    target: minuit
    pronunciation: mee-nwee
    english: midnight
  00:15:
    target: minuit et quart
    pronunciation: mee-nwee ay kahr
    english: 12:15 am
  00:30:
    target: minuit et demi
    pronunciation: mee-nwee ay duh-mee
    english: 12:30 am
  00:45:
    target: minuit quarante-cinq
    pronunciation: mee-nwee kah-rahnt-sank
    english: 12:45 am
  01:00:
    target: une heure du matin
    pronunciation: ewn uhr dew mah-tan
    english: 1 am
  01:15:
    target: une heure et quart du matin
    pronunciation: ewn uhr ay kahr dew mah-tan
    english: 1:15 am
  01:30:
    target: une heure et demie du matin
    pronunciation: ewn uhr ay duh-mee dew mah-tan
    english: 1:30 am
  01:45:
    target: une heure quarante-cinq du matin
    pronunciation: ewn uhr kah-rahnt-sank dew mah-tan
    english: 1:45 am
  02:00:
    target: deux heures du matin
    pronunciation: duh zuhr dew mah-tan
    english: 2 am
  02:15:
    target: deux heures et quart du matin
    pronunciation: duh zuhr ay kahr dew mah-tan
    english: 2:15 am
  02:30:
    target: deux heures et demie du matin
    pronunciation: duh zuhr ay duh-mee dew mah-tan
    english: 2:30 am
  02:45:
    target: deux heures quarante-cinq du matin
    pronunciation: duh zuhr kah-rahnt-sank dew mah-tan
    english: 2:45 am
  03:00:
    target: trois heures du matin
    pronunciation: trwah zuhr dew mah-tan
    english: 3 am
  03:15:
    target: trois heures et quart du matin
    pronunciation: trwah zuhr ay kahr dew mah-tan
    english: 3:15 am
  03:30:
    target: trois heures et demie du matin
    pronunciation: trwah zuhr ay duh-mee dew mah-tan
    english: 3:30 am
  03:45:
    target: trois heures quarante-cinq du matin
    pronunciation: trwah zuhr kah-rahnt-sank dew mah-tan
    english: 3:45 am
  04:00:
    target: quatre heures du matin
    pronunciation: kahtr uhr dew mah-tan
    english: 4 am
  04:15:
    target: quatre heures et quart du matin
    pronunciation: kahtr uhr ay kahr dew mah-tan
    english: 4:15 am
  04:30:
    target: quatre heures et demie du matin
    pronunciation: kahtr uhr ay duh-mee dew mah-tan
    english: 4:30 am
  04:45:
    target: quatre heures quarante-cinq du matin
    pronunciation: kahtr uhr kah-rahnt-sank dew mah-tan
    english: 4:45 am
  05:00:
    target: cinq heures du matin
    pronunciation: sank uhr dew mah-tan
    english: 5 am
  05:15:
    target: cinq heures et quart du matin
    pronunciation: sank uhr ay kahr dew mah-tan
    english: 5:15 am
  05:30:
    target: cinq heures et demie du matin
    pronunciation: sank uhr ay duh-mee dew mah-tan
    english: 5:30 am
  05:45:
    target: cinq heures quarante-cinq du matin
    pronunciation: sank uhr kah-rahnt-sank dew mah-tan
    english: 5:45 am
  06:00:
    target: six heures du matin
    pronunciation: see zuhr dew mah-tan
    english: 6 am
  06:15:
    target: six heures et quart du matin
    pronunciation: see zuhr ay kahr dew mah-tan
    english: 6:15 am
  06:30:
    target: six heures et demie du matin
    pronunciation: see zuhr ay duh-mee dew mah-tan
    english: 6:30 am
  06:45:
    target: six heures quarante-cinq du matin
    pronunciation: see zuhr kah-rahnt-sank dew mah-tan
    english: 6:45 am
  07:00:
    target: sept heures du matin
    pronunciation: seht uhr dew mah-tan
    english: 7 am
  07:15:
    target: sept heures et quart du matin
    pronunciation: seht uhr ay kahr dew mah-tan
    english: 7:15 am
  07:30:
    target: sept heures et demie du matin
    pronunciation: seht uhr ay duh-mee dew mah-tan
    english: 7:30 am
  07:45:
    target: sept heures quarante-cinq du matin
    pronunciation: seht uhr kah-rahnt-sank dew mah-tan
    english: 7:45 am
  08:00:
    target: huit heures du matin
    pronunciation: weet uhr dew mah-tan
    english: 8 am
  08:15:
    target: huit heures et quart du matin
    pronunciation: weet uhr ay kahr dew mah-tan
    english: 8:15 am
  08:30:
    target: huit heures et demie du matin
    pronunciation: weet uhr ay duh-mee dew mah-tan
    english: 8:30 am
  08:45:
    target: huit heures quarante-cinq du matin
    pronunciation: weet uhr kah-rahnt-sank dew mah-tan
    english: 8:45 am
  09:00:
    target: neuf heures du matin
    pronunciation: nuh vuhr dew mah-tan
    english: 9 am
  09:15:
    target: neuf heures et quart du matin
    pronunciation: nuh vuhr ay kahr dew mah-tan
    english: 9:15 am
  09:30:
    target: neuf heures et demie du matin
    pronunciation: nuh vuhr ay duh-mee dew mah-tan
    english: 9:30 am
  09:45:
    target: neuf heures quarante-cinq du matin
    pronunciation: nuh vuhr kah-rahnt-sank dew mah-tan
    english: 9:45 am
  10:00:
    target: dix heures du matin
    pronunciation: dee zuhr dew mah-tan
    english: 10 am
  10:15:
    target: dix heures et quart du matin
    pronunciation: dee zuhr ay kahr dew mah-tan
    english: 10:15 am
  10:30:
    target: dix heures et demie du matin
    pronunciation: dee zuhr ay duh-mee dew mah-tan
    english: 10:30 am
  10:45:
    target: dix heures quarante-cinq du matin
    pronunciation: dee zuhr kah-rahnt-sank dew mah-tan
    english: 10:45 am
  11:00:
    target: onze heures du matin
    pronunciation: ohnz uhr dew mah-tan
    english: 11 am
  11:15:
    target: onze heures et quart du matin
    pronunciation: ohnz uhr ay kahr dew mah-tan
    english: 11:15 am
  11:30:
    target: onze heures et demie du matin
    pronunciation: ohnz uhr ay duh-mee dew mah-tan
    english: 11:30 am
  11:45:
    target: onze heures quarante-cinq du matin
    pronunciation: ohnz uhr kah-rahnt-sank dew mah-tan
    english: 11:45 am
  12:00:
    target: midi
    pronunciation: mee-dee
    english: noon
  12:15:
    target: midi et quart
    pronunciation: mee-dee ay kahr
    english: 12:15 pm
  12:30:
    target: midi et demi
    pronunciation: mee-dee ay duh-mee
    english: 12:30 pm
  12:45:
    target: midi quarante-cinq
    pronunciation: mee-dee kah-rahnt-sank
    english: 12:45 pm
  13:00:
    target: treize heures
    pronunciation: trehz uhr
    english: 1 pm
  13:15:
    target: treize heures quinze
    pronunciation: trehz uhr kanz
    english: 1:15 pm
  13:30:
    target: treize heures trente
    pronunciation: trehz uhr trahnt
    english: 1:30 pm
  13:45:
    target: treize heures quarante-cinq
    pronunciation: trehz uhr kah-rahnt-sank
    english: 1:45 pm
  14:00:
    target: quatorze heures
    pronunciation: kah-torz uhr
    english: 2 pm
  14:15:
    target: quatorze heures quinze
    pronunciation: kah-torz uhr kanz
    english: 2:15 pm
  14:30:
    target: quatorze heures trente
    pronunciation: kah-torz uhr trahnt
    english: 2:30 pm
  14:45:
    target: quatorze heures quarante-cinq
    pronunciation: kah-torz uhr kah-rahnt-sank
    english: 2:45 pm
  15:00:
    target: quinze heures
    pronunciation: kanz uhr
    english: 3 pm
  15:15:
    target: quinze heures quinze
    pronunciation: kanz uhr kanz
    english: 3:15 pm
  15:30:
    target: quinze heures trente
    pronunciation: kanz uhr trahnt
    english: 3:30 pm
  15:45:
    target: quinze heures quarante-cinq
    pronunciation: kanz uhr kah-rahnt-sank
    english: 3:45 pm
  16:00:
    target: seize heures
    pronunciation: sehz uhr
    english: 4 pm
  16:15:
    target: seize heures quinze
    pronunciation: sehz uhr kanz
    english: 4:15 pm
  16:30:
    target: seize heures trente
    pronunciation: sehz uhr trahnt
    english: 4:30 pm
  16:45:
    target: seize heures quarante-cinq
    pronunciation: sehz uhr kah-rahnt-sank
    english: 4:45 pm
  17:00:
    target: dix-sept heures
    pronunciation: dee-seht uhr
    english: 5 pm
  17:15:
    target: dix-sept heures quinze
    pronunciation: dee-seht uhr kanz
    english: 5:15 pm
  17:30:
    target: dix-sept heures trente
    pronunciation: dee-seht uhr trahnt
    english: 5:30 pm
  17:45:
    target: dix-sept heures quarante-cinq
    pronunciation: dee-seht uhr kah-rahnt-sank
    english: 5:45 pm
  18:00:
    target: dix-huit heures
    pronunciation: deez-weet uhr
    english: 6 pm
  18:15:
    target: dix-huit heures quinze
    pronunciation: deez-weet uhr kanz
    english: 6:15 pm
  18:30:
    target: dix-huit heures trente
    pronunciation: deez-weet uhr trahnt
    english: 6:30 pm
  18:45:
    target: dix-huit heures quarante-cinq
    pronunciation: deez-weet uhr kah-rahnt-sank
    english: 6:45 pm
  19:00:
    target: dix-neuf heures
    pronunciation: deez-nuh vuhr
    english: 7 pm
  19:15:
    target: dix-neuf heures quinze
    pronunciation: deez-nuh vuhr kanz
    english: 7:15 pm
  19:30:
    target: dix-neuf heures trente
    pronunciation: deez-nuh vuhr trahnt
    english: 7:30 pm
  19:45:
    target: dix-neuf heures quarante-cinq
    pronunciation: deez-nuh vuhr kah-rahnt-sank
    english: 7:45 pm
  20:00:
    target: vingt heures
    pronunciation: van tuhr
    english: 8 pm
  20:15:
    target: vingt heures quinze
    pronunciation: van tuhr kanz
    english: 8:15 pm
  20:30:
    target: vingt heures trente
    pronunciation: van tuhr trahnt
    english: 8:30 pm
  20:45:
    target: vingt heures quarante-cinq
    pronunciation: van tuhr kah-rahnt-sank
    english: 8:45 pm
  21:00:
    target: vingt et une heures
    pronunciation: van tay ewn uhr
    english: 9 pm
  21:15:
    target: vingt et une heures quinze
    pronunciation: van tay ewn uhr kanz
    english: 9:15 pm
  21:30:
    target: vingt et une heures trente
    pronunciation: van tay ewn uhr trahnt
    english: 9:30 pm
  21:45:
    target: vingt et une heures quarante-cinq
    pronunciation: van tay ewn uhr kah-rahnt-sank
    english: 9:45 pm
  22:00:
    target: vingt-deux heures
    pronunciation: vant-duh zuhr
    english: 10 pm
  22:15:
    target: vingt-deux heures quinze
    pronunciation: vant-duh zuhr kanz
    english: 10:15 pm
  22:30:
    target: vingt-deux heures trente
    pronunciation: vant-duh zuhr trahnt
    english: 10:30 pm
  22:45:
    target: vingt-deux heures quarante-cinq
    pronunciation: vant-duh zuhr kah-rahnt-sank
    english: 10:45 pm
  23:00:
    target: vingt-trois heures
    pronunciation: vant-trwah zuhr
    english: 11 pm
  23:15:
    target: vingt-trois heures quinze
    pronunciation: vant-trwah zuhr kanz
    english: 11:15 pm
  23:30:
    target: vingt-trois heures trente
    pronunciation: vant-trwah zuhr trahnt
    english: 11:30 pm
  23:45:
    target: vingt-trois heures quarante-cinq
    pronunciation: vant-trwah zuhr kah-rahnt-sank
    english: 11:45 pm
