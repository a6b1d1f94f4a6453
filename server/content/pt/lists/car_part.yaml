label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  engine:
    label: Engine
    target: o motor
    english: the engine
  coolant:
    label: Coolant
    target: o líquido de refrigeração
    english: the coolant
  car_battery:
    label: Car battery
    target: a bateria
    english: the car battery
  tyre:
    label: Tyre
    target: um pneu
    english: a tyre
  spare_wheel:
    label: Spare wheel
    target: a roda sobresselente
    english: the spare wheel
  brakes:
    label: Brakes
    target: os travões
    english: the brakes
  clutch:
    label: Clutch
    target: a embraiagem
    english: the clutch
  gearbox:
    label: Gearbox
    target: a caixa de velocidades
    english: the gearbox
  steering_wheel:
    label: Steering wheel
    target: o volante
    english: the steering wheel
  headlight:
    label: Headlight
    target: um farol
    english: a headlight
  indicator:
    label: Indicator
    target: um pisca
    english: an indicator
  windscreen:
    label: Windscreen
    target: o para-brisas
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: o limpa-para-brisas
    english: the windscreen wipers
  wing_mirror:
    target: o retrovisor lateral
    english: the wing mirror
  bumper:
    label: Bumper
    target: o para-choques
    english: the bumper
  bonnet:
    label: Bonnet
    target: o capô
    english: the bonnet
  car_boot:
    label: Car boot
    target: a bagageira
    english: the car boot
  seat_belt:
    label: Seat belt
    target: o cinto de segurança
    english: the seat belt
  warning_light:
    label: Warning light
    target: uma luz de aviso
    english: a warning light
