label: Item
picker: choice
default: air_conditioning
wordCategories: [home]
items:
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
  lock:
    label: Lock
    target: ドアの鍵
    pronunciation: doa no kagi
    audioText: ドアのかぎ
    english: lock
  window:
    label: Window
    target: 窓
    pronunciation: mado
    audioText: まど
    english: window
  light:
    label: Light
    target: 照明
    pronunciation: shōmei
    audioText: しょうめい
    english: light
  socket:
    label: Socket
    target: コンセント
    pronunciation: konsento
    english: socket
  fan:
    label: Fan
    target: 扇風機
    pronunciation: senpūki
    audioText: せんぷうき
    english: fan
  shower:
    label: Shower
    target: シャワー
    pronunciation: shawā
    english: shower
  tap:
    label: Tap
    target: 蛇口
    pronunciation: jaguchi
    audioText: じゃぐち
    english: tap
  toilet:
    label: Toilet
    target: トイレ
    pronunciation: toire
    english: toilet
  fridge:
    label: Fridge
    target: 冷蔵庫
    pronunciation: reizōko
    audioText: れいぞうこ
    english: fridge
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
  kettle:
    label: Kettle
    target: 電気ケトル
    pronunciation: denki ketoru
    audioText: でんきケトル
    english: kettle
  dishwasher:
    label: Dishwasher
    target: 食洗機
    pronunciation: shokusenki
    audioText: しょくせんき
    english: dishwasher
  washing_machine:
    label: Washing machine
    target: 洗濯機
    pronunciation: sentakuki
    audioText: せんたくき
    english: washing machine
  hairdryer:
    label: Hairdryer
    target: ドライヤー
    pronunciation: doraiyā
    english: hairdryer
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
  lift:
    label: Lift
    target: エレベーター
    pronunciation: erebētā
    english: lift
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
