label: Sunloungers
picker: stepper
default: '2'
items:
  '1':
    target: één ligbed
    english: one sunlounger
  '2':
    target: twee ligbedden
    english: two sunloungers
  '3':
    target: drie ligbedden
    english: three sunloungers
  '4':
    target: vier ligbedden
    english: four sunloungers
  '5':
    target: vijf ligbedden
    english: five sunloungers
  '6':
    target: zes ligbedden
    english: six sunloungers
  '7':
    target: zeven ligbedden
    english: seven sunloungers
  '8':
    target: acht ligbedden
    english: eight sunloungers
  '9':
    target: negen ligbedden
    english: nine sunloungers
  '10':
    target: tien ligbedden
    english: ten sunloungers
  '11':
    target: elf ligbedden
    english: eleven sunloungers
  '12':
    target: twaalf ligbedden
    english: twelve sunloungers
