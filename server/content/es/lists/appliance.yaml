label: Appliance
picker: choice
default: washing_machine
wordCategories: [home]
items:
  washing_machine:
    label: Washing machine
    target: la lavadora
    english: the washing machine
  dishwasher:
    label: Dishwasher
    target: el lavavajillas
    english: the dishwasher
  cooker:
    label: Cooker
    target: la cocina
    english: the cooker
  oven:
    label: Oven
    target: el horno
    english: the oven
  microwave:
    label: Microwave
    target: el microondas
    english: the microwave
  heating:
    label: Heating
    target: la calefacción
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: el aire acondicionado
    english: the air conditioning
  shower:
    label: Shower
    target: la ducha
    english: the shower
  television:
    label: Television
    target: la televisión
    english: the television
  safe:
    label: Safe
    target: la caja fuerte
    english: the safe
  lock:
    label: Lock
    target: la cerradura
    english: the lock
  water_heater:
    label: Water heater
    target: el calentador
    english: the water heater
  ceramic_hob:
    label: Ceramic hob
    target: la vitrocerámica
    english: the ceramic hob
  coffee_machine:
    label: Coffee machine
    target: la cafetera
    english: the coffee machine
  remote_control:
    label: Remote control
    target: el mando a distancia
    english: the remote control
