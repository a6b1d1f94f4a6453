label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  car_battery:
    label: Battery
    target: la batterie
    pronunciation: lah baht-ree
    english: the battery
  bonnet:
    label: Bonnet
    target: le capot
    pronunciation: luh kah-poh
    english: the bonnet
  car_boot:
    label: Boot
    target: le coffre
    pronunciation: luh kofr
    english: the boot
  brakes:
    label: Brakes
    target: les freins
    pronunciation: lay fran
    english: the brakes
  bumper:
    label: Bumper
    target: le pare-chocs
    pronunciation: luh pahr shok
    english: the bumper
  clutch:
    label: Clutch
    target: l’embrayage
    pronunciation: lahn-bray-yahzh
    english: the clutch
  coolant:
    label: Coolant
    target: le liquide de refroidissement
    pronunciation: luh lee-keed duh ruh-frwah-dees-mahn
    english: the coolant
  engine:
    label: Engine
    target: le moteur
    pronunciation: luh moh-tuhr
    english: the engine
  engine_oil:
    label: Engine oil
    target: l’huile moteur
    pronunciation: lweel moh-tuhr
    english: the engine oil
  gearbox:
    label: Gearbox
    target: la boîte de vitesses
    pronunciation: lah bwaht duh vee-tehs
    english: the gearbox
  headlight:
    label: Headlight
    target: un phare
    pronunciation: an fahr
    english: a headlight
  indicator:
    label: Indicator
    target: un clignotant
    pronunciation: an klee-nyoh-tahn
    english: an indicator
  seat_belt:
    label: Seat belt
    target: une ceinture de sécurité
    pronunciation: ewn san-tewr duh say-kew-ree-tay
    english: a seat belt
  snow_chains:
    label: Snow chains
    target: les chaînes à neige
    pronunciation: lay shehn ah nehzh
    english: the snow chains
  spare_wheel:
    label: Spare wheel
    target: la roue de secours
    pronunciation: lah roo duh suh-koor
    english: the spare wheel
  steering_wheel:
    label: Steering wheel
    target: le volant
    pronunciation: luh voh-lahn
    english: the steering wheel
  tyre:
    label: Tyre
    target: un pneu
    pronunciation: an pnuh
    english: a tyre
  windscreen:
    label: Windscreen
    target: le pare-brise
    pronunciation: luh pahr breez
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: les essuie-glaces
    pronunciation: lay zeh-swee glahs
    english: the windscreen wipers
  wing_mirror:
    label: Wing mirror
    target: le rétroviseur
    pronunciation: luh ray-troh-vee-zuhr
    english: the wing mirror
  warning_light:
    label: Warning light
    target: un voyant
    pronunciation: an vwah-yahn
    english: a warning light
