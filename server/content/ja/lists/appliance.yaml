label: Appliance
picker: choice
default: washing_machine
wordCategories: [home]
items:
  washing_machine:
    label: Washing machine
    target: 洗濯機
    pronunciation: sentakuki
    audioText: せんたくき
    english: washing machine
  air_conditioning:
    label: Air conditioning
    target: エアコン
    pronunciation: eakon
    english: air conditioning
  heating:
    label: Heating
    target: 暖房
    pronunciation: danbō
    audioText: だんぼう
    english: heating
  shower:
    label: Shower
    target: シャワー
    pronunciation: shawā
    english: shower
  toilet:
    label: Toilet
    target: トイレ
    pronunciation: toire
    english: toilet
  cooker:
    label: Cooker
    target: コンロ
    pronunciation: konro
    english: cooker
  oven:
    label: Oven
    target: オーブン
    pronunciation: ōbun
    english: oven
  microwave:
    label: Microwave
    target: 電子レンジ
    pronunciation: denshi renji
    audioText: でんしレンジ
    english: microwave
  dishwasher:
    label: Dishwasher
    target: 食洗機
    pronunciation: shokusenki
    audioText: しょくせんき
    english: dishwasher
  television:
    label: Television
    target: テレビ
    pronunciation: terebi
    english: television
  safe:
    label: Safe
    target: 金庫
    pronunciation: kinko
    audioText: きんこ
    english: safe
  lock:
    label: Lock
    target: ドアの鍵
    pronunciation: doa no kagi
    audioText: ドアのかぎ
    english: lock
  rice_cooker:
    target: 炊飯器
    pronunciation: suihanki
    english: rice cooker
  water_heater:
    target: 給湯器
    pronunciation: kyūtōki
    english: water heater
  remote_control:
    label: Remote control
    target: リモコン
    pronunciation: rimokon
    english: remote control
  coffee_machine:
    label: Coffee machine
    target: コーヒーメーカー
    pronunciation: kōhī mēkā
    english: coffee machine
