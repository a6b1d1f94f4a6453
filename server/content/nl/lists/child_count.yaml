label: Children
picker: stepper
default: '2'
items:
  '1':
    target: één kind
    english: one child
  '2':
    target: twee kinderen
    english: two children
  '3':
    target: drie kinderen
    english: three children
  '4':
    target: vier kinderen
    english: four children
  '5':
    target: vijf kinderen
    english: five children
  '6':
    target: zes kinderen
    english: six children
  '7':
    target: zeven kinderen
    english: seven children
  '8':
    target: acht kinderen
    english: eight children
  '9':
    target: negen kinderen
    english: nine children
  '10':
    target: tien kinderen
    english: ten children
  '11':
    target: elf kinderen
    english: eleven children
  '12':
    target: twaalf kinderen
    english: twelve children
