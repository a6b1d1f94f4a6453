label: Item
picker: choice
default: hairdryer
wordCategories: [home, belongings, toiletries]
items:
  hairdryer:
    label: Hairdryer
    target: saç kurutma makinesi
    english: a hairdryer
  iron:
    label: Iron
    target: ütü
    english: an iron
  kettle:
    label: Kettle
    target: su ısıtıcısı
    english: a kettle
  fan:
    label: Fan
    target: vantilatör
    english: a fan
  towel:
    label: Towel
    target: havlu
    english: a towel
  pillow:
    label: Pillow
    target: yastık
    english: a pillow
  blanket:
    label: Blanket
    target: battaniye
    english: a blanket
  charger:
    label: Charger
    target: şarj aleti
    english: a charger
  plug_adapter:
    label: Plug adapter
    target: priz adaptörü
    english: a plug adapter
  umbrella:
    label: Umbrella
    target: şemsiye
    english: an umbrella
  thermometer:
    label: Thermometer
    target: ateş ölçer
    english: a thermometer
  wheelchair:
    label: Wheelchair
    target: tekerlekli sandalye
    english: a wheelchair
  tweezers:
    label: Tweezers
    target: cımbız
    english: tweezers
  pen:
    label: Pen
    target: tükenmez kalem
    english: a pen
  crutches:
    label: Crutches
    target: koltuk değneği
    english: crutches
  padlock:
    label: Padlock
    target: asma kilit
    english: a padlock
  jump_leads:
    label: Jump leads
    target: akü takviye kablosu
    english: jump leads
  corkscrew:
    label: Corkscrew
    target: tirbuşon
    english: a corkscrew
