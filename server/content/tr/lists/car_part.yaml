label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  engine:
    label: Engine
    target: motor
    english: the engine
  engine_oil:
    label: Engine oil
    target: motor yağı
    english: the engine oil
  coolant:
    label: Coolant
    target: soğutma sıvısı
    english: the coolant
  car_battery:
    label: Car battery
    target: akü
    english: the car battery
  spare_wheel:
    label: Spare wheel
    target: stepne
    english: the spare wheel
  brakes:
    label: Brakes
    target: fren
    english: the brakes
  clutch:
    label: Clutch
    target: debriyaj
    english: the clutch
  gearbox:
    label: Gearbox
    target: şanzıman
    english: the gearbox
  steering_wheel:
    label: Steering wheel
    target: direksiyon
    english: the steering wheel
  headlight:
    label: Headlight
    target: far
    english: the headlight
  indicator:
    label: Indicator
    target: sinyal
    english: the indicator
  windscreen:
    label: Windscreen
    target: ön cam
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: silecek
    english: the windscreen wipers
  wing_mirror:
    label: Wing mirror
    target: yan ayna
    english: the wing mirror
  bumper:
    label: Bumper
    target: tampon
    english: the bumper
  bonnet:
    label: Bonnet
    target: kaput
    english: the bonnet
  car_boot:
    label: Car boot
    target: bagaj
    english: the car boot
  seat_belt:
    label: Seat belt
    target: emniyet kemeri
    english: the seat belt
  tyre:
    label: Tyre
    target: lastik
    english: a tyre
  warning_light:
    label: Warning light
    target: ikaz lambası
    english: the warning light
