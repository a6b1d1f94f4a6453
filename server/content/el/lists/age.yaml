label: Age
picker: stepper
default: '30'
items:
  '16':
    target: δεκαέξι χρονών
    english: sixteen
  '17':
    target: δεκαεφτά χρονών
    english: seventeen
  '18':
    target: δεκαοχτώ χρονών
    english: eighteen
  '19':
    target: δεκαεννιά χρονών
    english: nineteen
  '20':
    target: είκοσι χρονών
    english: twenty
  '21':
    target: είκοσι ενός χρονών
    english: twenty-one
  '22':
    target: είκοσι δύο χρονών
    english: twenty-two
  '23':
    target: είκοσι τριών χρονών
    english: twenty-three
  '24':
    target: είκοσι τεσσάρων χρονών
    english: twenty-four
  '25':
    target: είκοσι πέντε χρονών
    english: twenty-five
  '26':
    target: είκοσι έξι χρονών
    english: twenty-six
  '27':
    target: είκοσι εφτά χρονών
    english: twenty-seven
  '28':
    target: είκοσι οχτώ χρονών
    english: twenty-eight
  '29':
    target: είκοσι εννιά χρονών
    english: twenty-nine
  '30':
    target: τριάντα χρονών
    english: thirty
  '31':
    target: τριάντα ενός χρονών
    english: thirty-one
  '32':
    target: τριάντα δύο χρονών
    english: thirty-two
  '33':
    target: τριάντα τριών χρονών
    english: thirty-three
  '34':
    target: τριάντα τεσσάρων χρονών
    english: thirty-four
  '35':
    target: τριάντα πέντε χρονών
    english: thirty-five
  '36':
    target: τριάντα έξι χρονών
    english: thirty-six
  '37':
    target: τριάντα εφτά χρονών
    english: thirty-seven
  '38':
    target: τριάντα οχτώ χρονών
    english: thirty-eight
  '39':
    target: τριάντα εννιά χρονών
    english: thirty-nine
  '40':
    target: σαράντα χρονών
    english: forty
  '41':
    target: σαράντα ενός χρονών
    english: forty-one
  '42':
    target: σαράντα δύο χρονών
    english: forty-two
  '43':
    target: σαράντα τριών χρονών
    english: forty-three
  '44':
    target: σαράντα τεσσάρων χρονών
    english: forty-four
  '45':
    target: σαράντα πέντε χρονών
    english: forty-five
  '46':
    target: σαράντα έξι χρονών
    english: forty-six
  '47':
    target: σαράντα εφτά χρονών
    english: forty-seven
  '48':
    target: σαράντα οχτώ χρονών
    english: forty-eight
  '49':
    target: σαράντα εννιά χρονών
    english: forty-nine
  '50':
    target: πενήντα χρονών
    english: fifty
  '51':
    target: πενήντα ενός χρονών
    english: fifty-one
  '52':
    target: πενήντα δύο χρονών
    english: fifty-two
  '53':
    target: πενήντα τριών χρονών
    english: fifty-three
  '54':
    target: πενήντα τεσσάρων χρονών
    english: fifty-four
  '55':
    target: πενήντα πέντε χρονών
    english: fifty-five
  '56':
    target: πενήντα έξι χρονών
    english: fifty-six
  '57':
    target: πενήντα εφτά χρονών
    english: fifty-seven
  '58':
    target: πενήντα οχτώ χρονών
    english: fifty-eight
  '59':
    target: πενήντα εννιά χρονών
    english: fifty-nine
  '60':
    target: εξήντα χρονών
    english: sixty
  '61':
    target: εξήντα ενός χρονών
    english: sixty-one
  '62':
    target: εξήντα δύο χρονών
    english: sixty-two
  '63':
    target: εξήντα τριών χρονών
    english: sixty-three
  '64':
    target: εξήντα τεσσάρων χρονών
    english: sixty-four
  '65':
    target: εξήντα πέντε χρονών
    english: sixty-five
  '66':
    target: εξήντα έξι χρονών
    english: sixty-six
  '67':
    target: εξήντα εφτά χρονών
    english: sixty-seven
  '68':
    target: εξήντα οχτώ χρονών
    english: sixty-eight
  '69':
    target: εξήντα εννιά χρονών
    english: sixty-nine
  '70':
    target: εβδομήντα χρονών
    english: seventy
  '71':
    target: εβδομήντα ενός χρονών
    english: seventy-one
  '72':
    target: εβδομήντα δύο χρονών
    english: seventy-two
  '73':
    target: εβδομήντα τριών χρονών
    english: seventy-three
  '74':
    target: εβδομήντα τεσσάρων χρονών
    english: seventy-four
  '75':
    target: εβδομήντα πέντε χρονών
    english: seventy-five
  '76':
    target: εβδομήντα έξι χρονών
    english: seventy-six
  '77':
    target: εβδομήντα εφτά χρονών
    english: seventy-seven
  '78':
    target: εβδομήντα οχτώ χρονών
    english: seventy-eight
  '79':
    target: εβδομήντα εννιά χρονών
    english: seventy-nine
  '80':
    target: ογδόντα χρονών
    english: eighty
  '81':
    target: ογδόντα ενός χρονών
    english: eighty-one
  '82':
    target: ογδόντα δύο χρονών
    english: eighty-two
  '83':
    target: ογδόντα τριών χρονών
    english: eighty-three
  '84':
    target: ογδόντα τεσσάρων χρονών
    english: eighty-four
  '85':
    target: ογδόντα πέντε χρονών
    english: eighty-five
  '86':
    target: ογδόντα έξι χρονών
    english: eighty-six
  '87':
    target: ογδόντα εφτά χρονών
    english: eighty-seven
  '88':
    target: ογδόντα οχτώ χρονών
    english: eighty-eight
  '89':
    target: ογδόντα εννιά χρονών
    english: eighty-nine
  '90':
    target: ενενήντα χρονών
    english: ninety
  '91':
    target: ενενήντα ενός χρονών
    english: ninety-one
  '92':
    target: ενενήντα δύο χρονών
    english: ninety-two
  '93':
    target: ενενήντα τριών χρονών
    english: ninety-three
  '94':
    target: ενενήντα τεσσάρων χρονών
    english: ninety-four
  '95':
    target: ενενήντα πέντε χρονών
    english: ninety-five
  '96':
    target: ενενήντα έξι χρονών
    english: ninety-six
  '97':
    target: ενενήντα εφτά χρονών
    english: ninety-seven
  '98':
    target: ενενήντα οχτώ χρονών
    english: ninety-eight
  '99':
    target: ενενήντα εννιά χρονών
    english: ninety-nine
