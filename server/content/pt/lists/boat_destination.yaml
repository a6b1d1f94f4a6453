label: To
picker: choice
default: island
typed:
  target: para {text}
  english: to {text}
items:
  island:
    label: Island
    target: para a ilha
    english: to the island
  cacilhas:
    label: Cacilhas
    target: para Cacilhas
    english: to Cacilhas
  cais_do_sodre:
    label: Cais do Sodré
    target: para o Cais do Sodré
    english: to Cais do Sodré
  belem:
    label: Belém
    target: para Belém
    english: to Belém
  barreiro:
    label: Barreiro
    target: para o Barreiro
    english: to Barreiro
  trafaria:
    label: Trafaria
    target: para a Trafaria
    english: to Trafaria
  troia:
    label: Troia
    target: para Troia
    english: to Troia
  setubal:
    label: Setúbal
    target: para Setúbal
    english: to Setúbal
  berlenga:
    label: Berlenga
    target: para a Berlenga
    english: to Berlenga
  tavira_island:
    label: Tavira Island
    target: para a ilha de Tavira
    english: to Tavira Island
  culatra:
    label: Culatra
    target: para a Culatra
    english: to Culatra
  armona:
    label: Armona
    target: para a Armona
    english: to Armona
  sao_jacinto:
    label: São Jacinto
    target: para São Jacinto
    english: to São Jacinto
  porto_santo:
    label: Porto Santo
    target: para o Porto Santo
    english: to Porto Santo
  funchal:
    label: Funchal
    target: para o Funchal
    english: to Funchal
  pico:
    label: Pico
    target: para o Pico
    english: to Pico
  faial:
    label: Faial
    target: para o Faial
    english: to Faial
  sao_jorge:
    label: São Jorge
    target: para São Jorge
    english: to São Jorge
