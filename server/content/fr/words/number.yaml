'0':
  target: zéro
  pronunciation: zay-roh
'1':
  target: un
  pronunciation: an
'2':
  target: deux
  pronunciation: duh
'3':
  target: trois
  pronunciation: trwah
'4':
  target: quatre
  pronunciation: kahtr
'5':
  target: cinq
  pronunciation: sank
'6':
  target: six
  pronunciation: sees
'7':
  target: sept
  pronunciation: seht
'8':
  target: huit
  pronunciation: weet
'9':
  target: neuf
  pronunciation: nuhf
'10':
  target: dix
  pronunciation: dees
'11':
  target: onze
  pronunciation: ohnz
'12':
  target: douze
  pronunciation: dooz
'13':
  target: treize
  pronunciation: trehz
'14':
  target: quatorze
  pronunciation: kah-torz
'15':
  target: quinze
  pronunciation: kanz
'16':
  target: seize
  pronunciation: sehz
'17':
  target: dix-sept
  pronunciation: dee-seht
'18':
  target: dix-huit
  pronunciation: deez-weet
'19':
  target: dix-neuf
  pronunciation: deez-nuhf
'20':
  target: vingt
  pronunciation: van
'21':
  target: vingt et un
  pronunciation: van tay an
'22':
  target: vingt-deux
  pronunciation: vant-duh
'23':
  target: vingt-trois
  pronunciation: vant-trwah
'24':
  target: vingt-quatre
  pronunciation: vant-kahtr
'25':
  target: vingt-cinq
  pronunciation: vant-sank
'26':
  target: vingt-six
  pronunciation: vant-sees
'27':
  target: vingt-sept
  pronunciation: vant-seht
'28':
  target: vingt-huit
  pronunciation: vant-weet
'29':
  target: vingt-neuf
  pronunciation: vant-nuhf
'30':
  target: trente
  pronunciation: trahnt
'31':
  target: trente et un
  pronunciation: trahnt ay an
'32':
  target: trente-deux
  pronunciation: trahnt-duh
'33':
  target: trente-trois
  pronunciation: trahnt-trwah
'34':
  target: trente-quatre
  pronunciation: trahnt-kahtr
'35':
  target: trente-cinq
  pronunciation: trahnt-sank
'36':
  target: trente-six
  pronunciation: trahnt-sees
'37':
  target: trente-sept
  pronunciation: trahnt-seht
'38':
  target: trente-huit
  pronunciation: trahnt-weet
'39':
  target: trente-neuf
  pronunciation: trahnt-nuhf
'40':
  target: quarante
  pronunciation: kah-rahnt
'41':
  target: quarante et un
  pronunciation: kah-rahnt ay an
'42':
  target: quarante-deux
  pronunciation: kah-rahnt-duh
'43':
  target: quarante-trois
  pronunciation: kah-rahnt-trwah
'44':
  target: quarante-quatre
  pronunciation: kah-rahnt-kahtr
'45':
  target: quarante-cinq
  pronunciation: kah-rahnt-sank
'46':
  target: quarante-six
  pronunciation: kah-rahnt-sees
'47':
  target: quarante-sept
  pronunciation: kah-rahnt-seht
'48':
  target: quarante-huit
  pronunciation: kah-rahnt-weet
'49':
  target: quarante-neuf
  pronunciation: kah-rahnt-nuhf
'50':
  target: cinquante
  pronunciation: san-kahnt
'51':
  target: cinquante et un
  pronunciation: san-kahnt ay an
'52':
  target: cinquante-deux
  pronunciation: san-kahnt-duh
'53':
  target: cinquante-trois
  pronunciation: san-kahnt-trwah
'54':
  target: cinquante-quatre
  pronunciation: san-kahnt-kahtr
'55':
  target: cinquante-cinq
  pronunciation: san-kahnt-sank
'56':
  target: cinquante-six
  pronunciation: san-kahnt-sees
'57':
  target: cinquante-sept
  pronunciation: san-kahnt-seht
'58':
  target: cinquante-huit
  pronunciation: san-kahnt-weet
'59':
  target: cinquante-neuf
  pronunciation: san-kahnt-nuhf
'60':
  target: soixante
  pronunciation: swah-sahnt
'61':
  target: soixante et un
  pronunciation: swah-sahnt ay an
'62':
  target: soixante-deux
  pronunciation: swah-sahnt-duh
'63':
  target: soixante-trois
  pronunciation: swah-sahnt-trwah
'64':
  target: soixante-quatre
  pronunciation: swah-sahnt-kahtr
'65':
  target: soixante-cinq
  pronunciation: swah-sahnt-sank
'66':
  target: soixante-six
  pronunciation: swah-sahnt-sees
'67':
  target: soixante-sept
  pronunciation: swah-sahnt-seht
'68':
  target: soixante-huit
  pronunciation: swah-sahnt-weet
'69':
  target: soixante-neuf
  pronunciation: swah-sahnt-nuhf
'70':
  target: soixante-dix
  pronunciation: swah-sahnt-dees
'71':
  target: soixante et onze
  pronunciation: swah-sahnt ay ohnz
'72':
  target: soixante-douze
  pronunciation: swah-sahnt-dooz
'73':
  target: soixante-treize
  pronunciation: swah-sahnt-trehz
'74':
  target: soixante-quatorze
  pronunciation: swah-sahnt-kah-torz
'75':
  target: soixante-quinze
  pronunciation: swah-sahnt-kanz
'76':
  target: soixante-seize
  pronunciation: swah-sahnt-sehz
'77':
  target: soixante-dix-sept
  pronunciation: swah-sahnt-dee-seht
'78':
  target: soixante-dix-huit
  pronunciation: swah-sahnt-deez-weet
'79':
  target: soixante-dix-neuf
  pronunciation: swah-sahnt-deez-nuhf
'80':
  target: quatre-vingts
  pronunciation: kah-truh-van
'81':
  target: quatre-vingt-un
  pronunciation: kah-truh-van-an
'82':
  target: quatre-vingt-deux
  pronunciation: kah-truh-van-duh
'83':
  target: quatre-vingt-trois
  pronunciation: kah-truh-van-trwah
'84':
  target: quatre-vingt-quatre
  pronunciation: kah-truh-van-kahtr
'85':
  target: quatre-vingt-cinq
  pronunciation: kah-truh-van-sank
'86':
  target: quatre-vingt-six
  pronunciation: kah-truh-van-sees
'87':
  target: quatre-vingt-sept
  pronunciation: kah-truh-van-seht
'88':
  target: quatre-vingt-huit
  pronunciation: kah-truh-van-weet
'89':
  target: quatre-vingt-neuf
  pronunciation: kah-truh-van-nuhf
'90':
  target: quatre-vingt-dix
  pronunciation: kah-truh-van-dees
'91':
  target: quatre-vingt-onze
  pronunciation: kah-truh-van-ohnz
'92':
  target: quatre-vingt-douze
  pronunciation: kah-truh-van-dooz
'93':
  target: quatre-vingt-treize
  pronunciation: kah-truh-van-trehz
'94':
  target: quatre-vingt-quatorze
  pronunciation: kah-truh-van-kah-torz
'95':
  target: quatre-vingt-quinze
  pronunciation: kah-truh-van-kanz
'96':
  target: quatre-vingt-seize
  pronunciation: kah-truh-van-sehz
'97':
  target: quatre-vingt-dix-sept
  pronunciation: kah-truh-van-dee-seht
'98':
  target: quatre-vingt-dix-huit
  pronunciation: kah-truh-van-deez-weet
'99':
  target: quatre-vingt-dix-neuf
  pronunciation: kah-truh-van-deez-nuhf
'100':
  target: cent
  pronunciation: sahn
'200':
  target: deux cents
  pronunciation: duh sahn
'300':
  target: trois cents
  pronunciation: trwah sahn
'400':
  target: quatre cents
  pronunciation: kah-truh sahn
'500':
  target: cinq cents
  pronunciation: san sahn
'600':
  target: six cents
  pronunciation: see sahn
'700':
  target: sept cents
  pronunciation: seht sahn
'800':
  target: huit cents
  pronunciation: wee sahn
'900':
  target: neuf cents
  pronunciation: nuhf sahn
'1000':
  target: mille
  pronunciation: meel
'2000':
  target: deux mille
  pronunciation: duh meel
'3000':
  target: trois mille
  pronunciation: trwah meel
'4000':
  target: quatre mille
  pronunciation: kah-truh meel
'5000':
  target: cinq mille
  pronunciation: sank meel
'6000':
  target: six mille
  pronunciation: see meel
'7000':
  target: sept mille
  pronunciation: seht meel
'8000':
  target: huit mille
  pronunciation: wee meel
'9000':
  target: neuf mille
  pronunciation: nuhf meel
'10000':
  target: dix mille
  pronunciation: dee meel
'20000':
  target: vingt mille
  pronunciation: van meel
'50000':
  target: cinquante mille
  pronunciation: san-kahnt meel
'100000':
  target: cent mille
  pronunciation: sahn meel
'1000000':
  target: un million
  pronunciation: an mee-lyohn
70_be:
  countryCodes: [BE, CH]
  target: septante
  pronunciation: sehp-tahnt
71_be:
  countryCodes: [BE, CH]
  target: septante et un
  pronunciation: sehp-tahnt ay an
72_be:
  countryCodes: [BE, CH]
  target: septante-deux
  pronunciation: sehp-tahnt-duh
73_be:
  countryCodes: [BE, CH]
  target: septante-trois
  pronunciation: sehp-tahnt-trwah
74_be:
  countryCodes: [BE, CH]
  target: septante-quatre
  pronunciation: sehp-tahnt-kahtr
75_be:
  countryCodes: [BE, CH]
  target: septante-cinq
  pronunciation: sehp-tahnt-sank
76_be:
  countryCodes: [BE, CH]
  target: septante-six
  pronunciation: sehp-tahnt-sees
77_be:
  countryCodes: [BE, CH]
  target: septante-sept
  pronunciation: sehp-tahnt-seht
78_be:
  countryCodes: [BE, CH]
  target: septante-huit
  pronunciation: sehp-tahnt-weet
79_be:
  countryCodes: [BE, CH]
  target: septante-neuf
  pronunciation: sehp-tahnt-nuhf
80_ch:
  countryCodes: [CH]
  target: huitante
  pronunciation: wee-tahnt
  description: Used in Vaud, Valais and Fribourg. Geneva and Neuchâtel say quatre-vingts.
81_ch:
  countryCodes: [CH]
  target: huitante et un
  pronunciation: wee-tahnt ay an
82_ch:
  countryCodes: [CH]
  target: huitante-deux
  pronunciation: wee-tahnt-duh
83_ch:
  countryCodes: [CH]
  target: huitante-trois
  pronunciation: wee-tahnt-trwah
84_ch:
  countryCodes: [CH]
  target: huitante-quatre
  pronunciation: wee-tahnt-kahtr
85_ch:
  countryCodes: [CH]
  target: huitante-cinq
  pronunciation: wee-tahnt-sank
86_ch:
  countryCodes: [CH]
  target: huitante-six
  pronunciation: wee-tahnt-sees
87_ch:
  countryCodes: [CH]
  target: huitante-sept
  pronunciation: wee-tahnt-seht
88_ch:
  countryCodes: [CH]
  target: huitante-huit
  pronunciation: wee-tahnt-weet
89_ch:
  countryCodes: [CH]
  target: huitante-neuf
  pronunciation: wee-tahnt-nuhf
90_be:
  countryCodes: [BE, CH]
  target: nonante
  pronunciation: noh-nahnt
91_be:
  countryCodes: [BE, CH]
  target: nonante et un
  pronunciation: noh-nahnt ay an
92_be:
  countryCodes: [BE, CH]
  target: nonante-deux
  pronunciation: noh-nahnt-duh
93_be:
  countryCodes: [BE, CH]
  target: nonante-trois
  pronunciation: noh-nahnt-trwah
94_be:
  countryCodes: [BE, CH]
  target: nonante-quatre
  pronunciation: noh-nahnt-kahtr
95_be:
  countryCodes: [BE, CH]
  target: nonante-cinq
  pronunciation: noh-nahnt-sank
96_be:
  countryCodes: [BE, CH]
  target: nonante-six
  pronunciation: noh-nahnt-sees
97_be:
  countryCodes: [BE, CH]
  target: nonante-sept
  pronunciation: noh-nahnt-seht
98_be:
  countryCodes: [BE, CH]
  target: nonante-huit
  pronunciation: noh-nahnt-weet
99_be:
  countryCodes: [BE, CH]
  target: nonante-neuf
  pronunciation: noh-nahnt-nuhf
