label: Item
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  lock:
    label: Lock
    target: a fechadura
    english: the lock
  light:
    label: Light
    target: a luz
    english: the light
  socket:
    label: Socket
    target: a tomada
    english: the socket
  heating:
    label: Heating
    target: o aquecimento
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: o ar condicionado
    english: the air conditioning
  fan:
    label: Fan
    target: a ventoinha
    english: the fan
  shower:
    label: Shower
    target: o chuveiro
    english: the shower
  tap:
    label: Tap
    target: a torneira
    english: the tap
  fridge:
    label: Fridge
    target: o frigorífico
    english: the fridge
  cooker:
    label: Cooker
    target: o fogão
    english: the cooker
  oven:
    label: Oven
    target: o forno
    english: the oven
  microwave:
    label: Microwave
    target: o micro-ondas
    english: the microwave
  kettle:
    label: Kettle
    target: a chaleira
    english: the kettle
  dishwasher:
    label: Dishwasher
    target: a máquina da loiça
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: a máquina da roupa
    english: the washing machine
  iron:
    label: Iron
    target: o ferro de engomar
    english: the iron
  hairdryer:
    label: Hairdryer
    target: o secador de cabelo
    english: the hairdryer
  television:
    label: Television
    target: a televisão
    english: the television
  safe:
    label: Safe
    target: o cofre
    english: the safe
  toilet:
    label: Toilet flush
    target: o autoclismo
    english: the toilet flush
  wifi:
    target: o Wi-Fi
    english: the Wi-Fi
  lift:
    label: Lift
    target: o elevador
    english: the lift
  water_heater:
    label: Water heater
    target: o esquentador
    english: the water heater
  remote_control:
    label: Remote control
    target: o comando
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: a máquina de café
    english: the coffee machine
