label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  engine:
    label: Engine
    target: el motor
    english: the engine
  engine_oil:
    label: Engine oil
    target: el aceite del motor
    english: the engine oil
  coolant:
    label: Coolant
    target: el líquido refrigerante
    english: the coolant
  car_battery:
    label: Car battery
    target: la batería
    english: the car battery
  tyre:
    label: Tyre
    target: un neumático
    english: a tyre
  spare_wheel:
    label: Spare wheel
    target: la rueda de repuesto
    english: the spare wheel
  brakes:
    label: Brakes
    target: los frenos
    english: the brakes
  clutch:
    label: Clutch
    target: el embrague
    english: the clutch
  gearbox:
    label: Gearbox
    target: la caja de cambios
    english: the gearbox
  steering_wheel:
    label: Steering wheel
    target: el volante
    english: the steering wheel
  headlight:
    label: Headlight
    target: un faro
    english: a headlight
  indicator:
    label: Indicator
    target: un intermitente
    english: an indicator
  windscreen:
    label: Windscreen
    target: el parabrisas
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: los limpiaparabrisas
    english: the windscreen wipers
  wing_mirror:
    label: Wing mirror
    target: un retrovisor
    english: a wing mirror
  bumper:
    label: Bumper
    target: el parachoques
    english: the bumper
  bonnet:
    label: Bonnet
    target: el capó
    english: the bonnet
  car_boot:
    label: Car boot
    target: el maletero
    english: the car boot
  seat_belt:
    label: Seat belt
    target: el cinturón de seguridad
    english: the seat belt
  number_plate:
    label: Number plate
    target: la matrícula
    english: the number plate
  warning_light:
    label: Warning light
    target: un testigo del salpicadero
    english: a warning light
