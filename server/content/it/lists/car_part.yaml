label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  brakes:
    label: Brakes
    target: i freni
    english: the brakes
  engine:
    label: Engine
    target: il motore
    english: the engine
  clutch:
    label: Clutch
    target: la frizione
    english: the clutch
  gearbox:
    label: Gearbox
    target: il cambio
    english: the gearbox
  steering_wheel:
    label: Steering wheel
    target: il volante
    english: the steering wheel
  car_battery:
    label: Battery
    target: la batteria
    english: the battery
  tyre:
    label: Tyre
    target: una gomma
    english: a tyre
  headlight:
    label: Headlight
    target: un faro
    english: a headlight
  indicator:
    label: Indicator
    target: una freccia
    english: an indicator
  windscreen:
    label: Windscreen
    target: il parabrezza
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: i tergicristalli
    english: the windscreen wipers
  wing_mirror:
    label: Wing mirror
    target: uno specchietto
    english: a wing mirror
  bonnet:
    label: Bonnet
    target: il cofano
    english: the bonnet
  car_boot:
    label: Boot
    target: il bagagliaio
    english: the boot
  seat_belt:
    label: Seat belt
    target: una cintura di sicurezza
    english: a seat belt
  engine_oil:
    label: Engine oil
    target: l’olio del motore
    english: the engine oil
  coolant:
    label: Coolant
    target: il liquido di raffreddamento
    english: the coolant
  key:
    label: Key
    target: la chiave
    english: the key
  warning_light:
    label: Warning light
    target: una spia
    english: a warning light
