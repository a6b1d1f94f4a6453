label: Age
picker: stepper
default: '30'
items:
  '12':
    target: zwölf
    english: twelve
  '13':
    target: dreizehn
    english: thirteen
  '14':
    target: vierzehn
    english: fourteen
  '15':
    target: fünfzehn
    english: fifteen
  '16':
    target: sechzehn
    english: sixteen
  '17':
    target: siebzehn
    english: seventeen
  '18':
    target: achtzehn
    english: eighteen
  '19':
    target: neunzehn
    english: nineteen
  '20':
    target: zwanzig
    english: twenty
  '21':
    target: einundzwanzig
    english: twenty-one
  '22':
    target: zweiundzwanzig
    english: twenty-two
  '23':
    target: dreiundzwanzig
    english: twenty-three
  '24':
    target: vierundzwanzig
    english: twenty-four
  '25':
    target: fünfundzwanzig
    english: twenty-five
  '26':
    target: sechsundzwanzig
    english: twenty-six
  '27':
    target: siebenundzwanzig
    english: twenty-seven
  '28':
    target: achtundzwanzig
    english: twenty-eight
  '29':
    target: neunundzwanzig
    english: twenty-nine
  '30':
    target: dreißig
    english: thirty
  '31':
    target: einunddreißig
    english: thirty-one
  '32':
    target: zweiunddreißig
    english: thirty-two
  '33':
    target: dreiunddreißig
    english: thirty-three
  '34':
    target: vierunddreißig
    english: thirty-four
  '35':
    target: fünfunddreißig
    english: thirty-five
  '36':
    target: sechsunddreißig
    english: thirty-six
  '37':
    target: siebenunddreißig
    english: thirty-seven
  '38':
    target: achtunddreißig
    english: thirty-eight
  '39':
    target: neununddreißig
    english: thirty-nine
  '40':
    target: vierzig
    english: forty
  '41':
    target: einundvierzig
    english: forty-one
  '42':
    target: zweiundvierzig
    english: forty-two
  '43':
    target: dreiundvierzig
    english: forty-three
  '44':
    target: vierundvierzig
    english: forty-four
  '45':
    target: fünfundvierzig
    english: forty-five
  '46':
    target: sechsundvierzig
    english: forty-six
  '47':
    target: siebenundvierzig
    english: forty-seven
  '48':
    target: achtundvierzig
    english: forty-eight
  '49':
    target: neunundvierzig
    english: forty-nine
  '50':
    target: fünfzig
    english: fifty
  '51':
    target: einundfünfzig
    english: fifty-one
  '52':
    target: zweiundfünfzig
    english: fifty-two
  '53':
    target: dreiundfünfzig
    english: fifty-three
  '54':
    target: vierundfünfzig
    english: fifty-four
  '55':
    target: fünfundfünfzig
    english: fifty-five
  '56':
    target: sechsundfünfzig
    english: fifty-six
  '57':
    target: siebenundfünfzig
    english: fifty-seven
  '58':
    target: achtundfünfzig
    english: fifty-eight
  '59':
    target: neunundfünfzig
    english: fifty-nine
  '60':
    target: sechzig
    english: sixty
  '61':
    target: einundsechzig
    english: sixty-one
  '62':
    target: zweiundsechzig
    english: sixty-two
  '63':
    target: dreiundsechzig
    english: sixty-three
  '64':
    target: vierundsechzig
    english: sixty-four
  '65':
    target: fünfundsechzig
    english: sixty-five
  '66':
    target: sechsundsechzig
    english: sixty-six
  '67':
    target: siebenundsechzig
    english: sixty-seven
  '68':
    target: achtundsechzig
    english: sixty-eight
  '69':
    target: neunundsechzig
    english: sixty-nine
  '70':
    target: siebzig
    english: seventy
  '71':
    target: einundsiebzig
    english: seventy-one
  '72':
    target: zweiundsiebzig
    english: seventy-two
  '73':
    target: dreiundsiebzig
    english: seventy-three
  '74':
    target: vierundsiebzig
    english: seventy-four
  '75':
    target: fünfundsiebzig
    english: seventy-five
  '76':
    target: sechsundsiebzig
    english: seventy-six
  '77':
    target: siebenundsiebzig
    english: seventy-seven
  '78':
    target: achtundsiebzig
    english: seventy-eight
  '79':
    target: neunundsiebzig
    english: seventy-nine
  '80':
    target: achtzig
    english: eighty
  '81':
    target: einundachtzig
    english: eighty-one
  '82':
    target: zweiundachtzig
    english: eighty-two
  '83':
    target: dreiundachtzig
    english: eighty-three
  '84':
    target: vierundachtzig
    english: eighty-four
  '85':
    target: fünfundachtzig
    english: eighty-five
  '86':
    target: sechsundachtzig
    english: eighty-six
  '87':
    target: siebenundachtzig
    english: eighty-seven
  '88':
    target: achtundachtzig
    english: eighty-eight
  '89':
    target: neunundachtzig
    english: eighty-nine
  '90':
    target: neunzig
    english: ninety
  '91':
    target: einundneunzig
    english: ninety-one
  '92':
    target: zweiundneunzig
    english: ninety-two
  '93':
    target: dreiundneunzig
    english: ninety-three
  '94':
    target: vierundneunzig
    english: ninety-four
  '95':
    target: fünfundneunzig
    english: ninety-five
  '96':
    target: sechsundneunzig
    english: ninety-six
  '97':
    target: siebenundneunzig
    english: ninety-seven
  '98':
    target: achtundneunzig
    english: ninety-eight
  '99':
    target: neunundneunzig
    english: ninety-nine
