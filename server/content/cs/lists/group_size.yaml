label: People
picker: stepper
default: '5'
items:
  '2':
    target: jsme dva
    english: there are two of us
  '3':
    target: jsme tři
    english: there are three of us
  '4':
    target: jsme čtyři
    english: there are four of us
  '5':
    target: je nás pět
    english: there are five of us
  '6':
    target: je nás šest
    english: there are six of us
  '7':
    target: je nás sedm
    english: there are seven of us
  '8':
    target: je nás osm
    english: there are eight of us
  '9':
    target: je nás devět
    english: there are nine of us
  '10':
    target: je nás deset
    english: there are ten of us
  '11':
    target: je nás jedenáct
    english: there are eleven of us
  '12':
    target: je nás dvanáct
    english: there are twelve of us
