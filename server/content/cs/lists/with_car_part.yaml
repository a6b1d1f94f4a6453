label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  brakes:
    label: Brakes
    target: s brzdami
    english: with the brakes
  engine:
    label: Engine
    target: s motorem
    english: with the engine
  engine_oil:
    label: Oil
    target: s olejem
    english: with the oil
  coolant:
    label: Coolant
    target: s chladicí kapalinou
    english: with the coolant
  car_battery:
    label: Battery
    target: s baterií
    english: with the battery
  tyre:
    label: Tyre
    target: s pneumatikou
    english: with a tyre
  clutch:
    label: Clutch
    target: se spojkou
    english: with the clutch
  gearbox:
    label: Gearbox
    target: s převodovkou
    english: with the gearbox
  steering_wheel:
    label: Steering wheel
    target: s volantem
    english: with the steering wheel
  headlight:
    label: Headlight
    target: se světlometem
    english: with a headlight
  indicator:
    label: Indicator
    target: s blinkrem
    english: with an indicator
  windscreen:
    label: Windscreen
    target: s čelním sklem
    english: with the windscreen
  windscreen_wipers:
    label: Wipers
    target: se stěrači
    english: with the wipers
  wing_mirror:
    label: Wing mirror
    target: se zrcátkem
    english: with a wing mirror
  seat_belt:
    label: Seat belt
    target: s bezpečnostním pásem
    english: with a seat belt
