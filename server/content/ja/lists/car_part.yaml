label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  engine:
    label: Engine
    target: エンジン
    pronunciation: enjin
    english: engine
  car_battery:
    label: Car battery
    target: バッテリー
    pronunciation: batterī
    english: car battery
  tyre:
    label: Tyre
    target: タイヤ
    pronunciation: taiya
    english: tyre
  brakes:
    label: Brakes
    target: ブレーキ
    pronunciation: burēki
    english: brakes
  clutch:
    label: Clutch
    target: クラッチ
    pronunciation: kuratchi
    english: clutch
  gearbox:
    label: Gearbox
    target: トランスミッション
    pronunciation: toransumisshon
    english: gearbox
  steering_wheel:
    label: Steering wheel
    target: ハンドル
    pronunciation: handoru
    english: steering wheel
  headlight:
    label: Headlight
    target: ヘッドライト
    pronunciation: heddoraito
    english: headlight
  indicator:
    label: Indicator
    target: ウインカー
    pronunciation: uinkā
    english: indicator
  windscreen_wipers:
    label: Windscreen wipers
    target: ワイパー
    pronunciation: waipā
    english: windscreen wipers
  wing_mirror:
    label: Wing mirror
    target: ドアミラー
    pronunciation: doa mirā
    english: wing mirror
  bonnet:
    label: Bonnet
    target: ボンネット
    pronunciation: bonnetto
    english: bonnet
  car_boot:
    label: Car boot
    target: トランク
    pronunciation: toranku
    english: car boot
  seat_belt:
    label: Seat belt
    target: シートベルト
    pronunciation: shītoberuto
    english: seat belt
