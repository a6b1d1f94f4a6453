food:
  apple: { english: apples }
  pear: { english: pears }
  peach: { english: peaches }
  apricot: { english: apricots }
  cherry: { english: cherries }
  plum: { english: plums }
  strawberry: { english: strawberries }
  raspberry: { english: raspberries }
  grape: { english: grapes }
  orange: { english: oranges }
  lemon: { english: lemon }
  grapefruit: { english: grapefruit }
  citrus_fruit: { english: citrus fruit }
  banana: { english: bananas }
  kiwi: { english: kiwi fruit }
  mango: { english: mango }
  pineapple: { english: pineapple }
  melon: { english: melon, keywords: [cantaloupe, honeydew] }
  watermelon: { english: watermelon }
  fig: { english: figs }
  raisin: { english: raisins, keywords: [sultanas] }
  coconut: { english: coconut }
  avocado: { english: avocado }
  tomato: { english: tomatoes }
  potato: { english: potatoes, keywords: [spuds] }
  carrot: { english: carrots }
  onion: { english: onion }
  garlic: { english: garlic }
  leek: { english: leeks }
  sweet_pepper: { english: sweet peppers, keywords: [bell peppers, capsicum] }
  aubergine: { english: aubergine, keywords: [eggplant] }
  courgette: { english: courgette, keywords: [zucchini] }
  cucumber: { english: cucumber }
  lettuce: { english: lettuce, keywords: [salad leaves] }
  spinach: { english: spinach }
  cabbage: { english: cabbage }
  broccoli: { english: broccoli }
  asparagus: { english: asparagus }
  beetroot: { english: beetroot, keywords: [beets] }
  pumpkin: { english: pumpkin, keywords: [squash] }
  yam: { english: yam }
  celery: { english: celery, keywords: [celeriac], usualIngredients: [celery] }
  mushroom: { english: mushrooms, keywords: [fungi] }
  olive: { english: olives }
  seaweed: { english: seaweed, keywords: [nori, kelp] }
  pulses: { english: pulses, keywords: [legumes] }
  bean: { english: beans }
  broad_bean: { english: broad beans, keywords: [fava beans, favism] }
  pea: { english: peas }
  chickpea: { english: chickpeas, keywords: [garbanzo beans] }
  lentil: { english: lentils }
  soy: { english: soya, keywords: [soy, soybeans], usualIngredients: [soy] }
  soy_sauce: { english: soy sauce, keywords: [soya sauce, shoyu], usualIngredients: [soy, gluten] }
  lupin: { english: lupin, keywords: [lupine, lupini], usualIngredients: [lupin] }
  peanuts: { english: peanuts, keywords: [groundnuts, monkey nuts], usualIngredients: [peanuts] }
  tree_nuts: { english: tree nuts, keywords: [nuts], usualIngredients: [tree_nuts] }
  almond: { english: almonds, usualIngredients: [tree_nuts] }
  hazelnut: { english: hazelnuts, keywords: [filberts], usualIngredients: [tree_nuts] }
  walnut: { english: walnuts, usualIngredients: [tree_nuts] }
  cashew: { english: cashews, keywords: [cashew nuts], usualIngredients: [tree_nuts] }
  pistachio: { english: pistachios, usualIngredients: [tree_nuts] }
  pecan: { english: pecans, usualIngredients: [tree_nuts] }
  brazil_nut: { english: Brazil nuts, usualIngredients: [tree_nuts] }
  macadamia: { english: macadamia nuts, usualIngredients: [tree_nuts] }
  pine_nut: { english: pine nuts, keywords: [pine kernels, pignoli] }
  chestnut: { english: chestnuts }
  sesame: { english: sesame, keywords: [sesame seeds], usualIngredients: [sesame] }
  sunflower_seed: { english: sunflower seeds }
  poppy_seed: { english: poppy seeds }
  mustard: { english: mustard, usualIngredients: [mustard] }
  chilli: { english: chilli, keywords: [chili, hot pepper] }
  black_pepper: { english: black pepper, keywords: [peppercorns] }
  coriander: { english: coriander, keywords: [cilantro] }
  parsley: { english: parsley }
  cinnamon: { english: cinnamon }
  ginger: { english: ginger }
  salt: { english: salt }
  sugar: { english: sugar }
  gluten: { english: gluten, usualIngredients: [gluten] }
  wheat: { english: wheat, usualIngredients: [gluten] }
  barley: { english: barley, usualIngredients: [gluten] }
  rye: { english: rye, usualIngredients: [gluten] }
  oats: { english: oats, keywords: [oatmeal], usualIngredients: [gluten] }
  buckwheat: { english: buckwheat, usualIngredients: [buckwheat] }
  maize: { english: maize, keywords: [corn, sweetcorn] }
  rice: { english: rice }
  bread: { english: bread, keywords: [loaf], usualIngredients: [gluten] }
  yeast: { english: yeast }
  meat: { english: meat, usualIngredients: [meat] }
  pork: { english: pork, keywords: [pig], usualIngredients: [meat, pork] }
  ham: { english: ham, usualIngredients: [meat, pork] }
  bacon: { english: bacon, usualIngredients: [meat, pork] }
  lard: { english: lard, keywords: [pork fat], usualIngredients: [meat, pork] }
  beef: { english: beef, usualIngredients: [meat] }
  veal: { english: veal, usualIngredients: [meat] }
  lamb: { english: lamb, keywords: [mutton], usualIngredients: [meat] }
  chicken: { english: chicken, usualIngredients: [meat] }
  duck: { english: duck, usualIngredients: [meat] }
  horse_meat: { english: horse meat, usualIngredients: [meat] }
  offal: { english: offal, keywords: [organ meat, innards], usualIngredients: [meat, offal] }
  gelatine: { english: gelatine, keywords: [gelatin], usualIngredients: [meat, pork] }
  fish: { english: fish, usualIngredients: [fish] }
  salmon: { english: salmon, usualIngredients: [fish] }
  tuna: { english: tuna, usualIngredients: [fish] }
  cod: { english: cod, usualIngredients: [fish] }
  mackerel: { english: mackerel, usualIngredients: [fish] }
  anchovy: { english: anchovies, usualIngredients: [fish] }
  fish_roe: { english: fish roe, keywords: [fish eggs, caviar], usualIngredients: [fish] }
  shellfish: { english: shellfish, keywords: [seafood], usualIngredients: [crustaceans, molluscs] }
  prawn: { english: prawns, keywords: [shrimp, scampi], usualIngredients: [crustaceans] }
  crab: { english: crab, usualIngredients: [crustaceans] }
  lobster: { english: lobster, usualIngredients: [crustaceans] }
  mussel: { english: mussels, usualIngredients: [molluscs] }
  clam: { english: clams, usualIngredients: [molluscs] }
  oyster: { english: oysters, usualIngredients: [molluscs] }
  squid: { english: squid, keywords: [calamari], usualIngredients: [molluscs] }
  octopus: { english: octopus, usualIngredients: [molluscs] }
  milk: { english: milk, keywords: [dairy], usualIngredients: [milk] }
  cheese: { english: cheese, usualIngredients: [milk] }
  butter: { english: butter, usualIngredients: [milk] }
  cream: { english: cream, usualIngredients: [milk] }
  yoghurt: { english: yoghurt, keywords: [yogurt], usualIngredients: [milk] }
  egg: { english: eggs, usualIngredients: [egg] }
  mayonnaise: { english: mayonnaise, keywords: [mayo], usualIngredients: [egg, mustard] }
  honey: { english: honey }
  chocolate: { english: chocolate, usualIngredients: [milk, soy] }
  vinegar: { english: vinegar, usualIngredients: [sulphites] }
  sulphites: { english: sulphites, keywords: [sulfites, sulphur dioxide], usualIngredients: [sulphites] }
  msg: { english: MSG, keywords: [monosodium glutamate] }
  fruit: { english: fruit }
  vegetables: { english: vegetables, keywords: [veg, veggies, greens] }
  ice_cream: { english: ice cream, keywords: [gelato], usualIngredients: [milk, egg] }
  pasta: { english: pasta, keywords: [spaghetti], usualIngredients: [gluten, egg] }
  biscuit: { english: biscuits, keywords: [cookies], usualIngredients: [gluten, milk, egg] }
  crisps: { english: crisps, keywords: [potato chips] }
  olive_oil: { english: olive oil }
  jam: { english: jam, keywords: [jelly, preserves] }
  tofu: { english: tofu, keywords: [bean curd], usualIngredients: [soy] }
  fish_stock: { english: fish stock, keywords: [dashi, fish broth], usualIngredients: [fish] }
  meat_stock: { english: meat stock, keywords: [broth, bouillon], usualIngredients: [meat, celery] }
  sweetener: { english: artificial sweetener, keywords: [saccharin, aspartame, sucralose, Splenda] }

drink:
  still_water: { english: still water, keywords: [bottled water, flat water] }
  sparkling_water: { english: sparkling water, keywords: [fizzy water, seltzer, soda water, carbonated water] }
  coffee: { english: coffee }
  tea: { english: tea }
  herbal_tea: { english: herbal tea, keywords: [infusion, tisane] }
  hot_chocolate: { english: hot chocolate, keywords: [cocoa], usualIngredients: [milk] }
  orange_juice: { english: orange juice, keywords: [oj] }
  apple_juice: { english: apple juice }
  cola: { english: cola, keywords: [coke, pepsi] }
  beer: { english: beer, keywords: [lager, ale], usualIngredients: [gluten, alcohol] }
  red_wine: { english: red wine, usualIngredients: [sulphites, alcohol] }
  white_wine: { english: white wine, usualIngredients: [sulphites, alcohol] }
  ice_cubes: { english: ice cubes, keywords: [ice] }

body:
  head: { english: head }
  face: { english: face }
  eye: { english: eye }
  ear: { english: ear }
  nose: { english: nose }
  mouth: { english: mouth }
  lip: { english: lip }
  tongue: { english: tongue }
  tooth: { english: tooth, keywords: [teeth] }
  throat: { english: throat }
  neck: { english: neck }
  shoulder: { english: shoulder }
  arm: { english: arm }
  elbow: { english: elbow }
  wrist: { english: wrist }
  hand: { english: hand }
  finger: { english: finger }
  chest: { english: chest }
  breast: { english: breast }
  rib: { english: rib }
  back: { english: back, keywords: [spine] }
  stomach: { english: stomach, keywords: [tummy, belly, abdomen] }
  hip: { english: hip }
  leg: { english: leg }
  knee: { english: knee }
  ankle: { english: ankle }
  foot: { english: foot, keywords: [feet] }
  toe: { english: toe }
  skin: { english: skin }
  heart: { english: heart }
  lung: { english: lung }
  kidney: { english: kidney }
  liver: { english: liver }
  bladder: { english: bladder }
  genitals: { english: genitals, keywords: [private parts] }
  blood: { english: blood }
  thumb: { english: thumb }

symptom:
  headache: { english: headache, keywords: [sore head] }
  fever: { english: fever, keywords: [high temperature] }
  cough: { english: cough }
  common_cold: { english: cold, keywords: [head cold, sniffles] }
  flu: { english: flu, keywords: [influenza] }
  sore_throat: { english: sore throat }
  blocked_nose: { english: blocked nose, keywords: [stuffy nose, congestion] }
  earache: { english: earache, keywords: [ear pain] }
  toothache: { english: toothache, keywords: [tooth pain] }
  stomach_ache: { english: stomach ache, keywords: [tummy ache, bellyache, cramps, stomach pain, stomachache] }
  back_pain: { english: back pain, keywords: [backache] }
  period_pain: { english: period pain, keywords: [menstrual cramps] }
  nausea: { english: nausea, keywords: [queasy, feeling sick] }
  vomiting: { english: vomiting, keywords: [throwing up, puking] }
  diarrhoea: { english: diarrhoea, keywords: [diarrhea, the runs] }
  constipation: { english: constipation, keywords: [constipated] }
  heartburn: { english: heartburn, keywords: [acid reflux, indigestion] }
  dizziness: { english: dizziness, keywords: [dizzy, light-headed] }
  rash: { english: rash, keywords: [hives, spots] }
  itching: { english: itching, keywords: [itchy] }
  swelling: { english: swelling, keywords: [swollen] }
  sunburn: { english: sunburn, keywords: [sunburnt] }
  blister: { english: blister }
  insect_bite: { english: insect bite, keywords: [mosquito bite, bug bite, bee sting, wasp sting] }
  travel_sickness: { english: travel sickness, keywords: [motion sickness, seasick, carsick] }
  insomnia: { english: insomnia, keywords: [sleeplessness, cant sleep] }
  cystitis: { english: cystitis, keywords: [uti, bladder infection] }
  thrush: { english: thrush, keywords: [yeast infection, candida] }
  shortness_of_breath: { english: shortness of breath, keywords: [breathless, wheezing] }
  palpitations: { english: palpitations, keywords: [racing heart] }
  nosebleed: { english: nosebleed, keywords: [bleeding nose] }
  conjunctivitis: { english: conjunctivitis, keywords: [pink eye, eye infection] }

condition:
  type_1_diabetes: { english: type 1 diabetes, keywords: [diabetic, t1d] }
  type_2_diabetes: { english: type 2 diabetes, keywords: [diabetic, t2d] }
  epilepsy: { english: epilepsy, keywords: [epileptic, seizure disorder] }
  asthma: { english: asthma, keywords: [asthmatic] }
  copd: { english: COPD, keywords: [chronic obstructive pulmonary disease, emphysema] }
  sleep_apnoea: { english: sleep apnoea, keywords: [sleep apnea] }
  pregnancy: { english: pregnancy, keywords: [pregnant, expecting] }
  breastfeeding: { english: breastfeeding, keywords: [nursing] }
  pacemaker: { english: pacemaker }
  high_blood_pressure: { english: high blood pressure, keywords: [hypertension] }
  low_blood_pressure: { english: low blood pressure, keywords: [hypotension] }
  heart_disease: { english: heart disease, keywords: [heart condition, cardiac] }
  atrial_fibrillation: { english: atrial fibrillation, keywords: [afib] }
  previous_heart_attack: { english: previous heart attack, keywords: [myocardial infarction] }
  previous_stroke: { english: previous stroke }
  thrombosis: { english: thrombosis, keywords: [blood clot, dvt] }
  haemophilia: { english: haemophilia, keywords: [hemophilia] }
  anaemia: { english: anaemia, keywords: [anemia] }
  sickle_cell_disease: { english: sickle cell disease }
  kidney_disease: { english: kidney disease, keywords: [renal disease] }
  liver_disease: { english: liver disease }
  hypothyroidism: { english: underactive thyroid, keywords: [hypothyroidism] }
  adrenal_insufficiency: { english: adrenal insufficiency, keywords: [addisons disease] }
  cancer: { english: cancer, keywords: [tumour, tumor] }
  organ_transplant: { english: organ transplant }
  weakened_immune_system: { english: weakened immune system, keywords: [immunocompromised, immunosuppressed] }
  hiv: { english: HIV }
  crohns_disease: { english: Crohn’s disease, keywords: [crohns] }
  ulcerative_colitis: { english: ulcerative colitis }
  stoma: { english: stoma, keywords: [ostomy, colostomy] }
  arthritis: { english: arthritis }
  migraine: { english: migraine }
  multiple_sclerosis: { english: multiple sclerosis, keywords: [ms] }
  parkinsons_disease: { english: Parkinson’s disease, keywords: [parkinsons] }
  dementia: { english: dementia, keywords: [alzheimers] }
  autism: { english: autism, keywords: [autistic, asd] }
  depression: { english: depression }
  anxiety_disorder: { english: anxiety disorder, keywords: [panic attacks] }
  deafness: { english: deafness, keywords: [deaf, hearing loss] }
  visual_impairment: { english: visual impairment, keywords: [blind, partially sighted, low vision] }
  hay_fever: { english: hay fever, keywords: [pollen allergy] }
  insect_sting_allergy: { english: insect sting allergy, keywords: [bee allergy, wasp allergy] }

medicine:
  ibuprofen: { english: ibuprofen, keywords: [Advil, Nurofen, Motrin] }
  paracetamol: { english: paracetamol, keywords: [acetaminophen, Tylenol, Panadol] }
  aspirin: { english: aspirin, keywords: [acetylsalicylic acid] }
  naproxen: { english: naproxen, keywords: [Aleve, Naprosyn] }
  diclofenac: { english: diclofenac, keywords: [Voltaren, Voltarol] }
  metamizole: { english: metamizole, keywords: [dipyrone, Nolotil, Novalgin] }
  nsaids: { english: NSAIDs, keywords: [non-steroidal anti-inflammatory drugs] }
  codeine: { english: codeine }
  morphine: { english: morphine }
  tramadol: { english: tramadol, keywords: [Ultram] }
  opioids: { english: opioids, keywords: [opiates] }
  antibiotics: { english: antibiotics }
  penicillin: { english: penicillin }
  amoxicillin: { english: amoxicillin, keywords: [Amoxil] }
  cephalosporins: { english: cephalosporins }
  sulfonamides: { english: sulfonamides, keywords: [sulphonamides, sulfa drugs] }
  antihistamines: { english: antihistamines, keywords: [allergy tablets, allergy pills, allergy medicine] }
  cetirizine: { english: cetirizine, keywords: [Zyrtec, Zirtek] }
  loratadine: { english: loratadine, keywords: [Claritin, Clarityn] }
  adrenaline_auto_injector: { english: adrenaline auto-injector, keywords: [EpiPen, Jext, Auvi-Q, epinephrine pen] }
  salbutamol: { english: salbutamol, keywords: [albuterol, Ventolin] }
  steroid_inhaler: { english: steroid inhaler, keywords: [inhaled corticosteroid] }
  prednisolone: { english: prednisolone }
  hydrocortisone: { english: hydrocortisone }
  insulin: { english: insulin }
  metformin: { english: metformin, keywords: [Glucophage] }
  glucagon: { english: glucagon, keywords: [GlucaGen, Baqsimi] }
  semaglutide: { english: semaglutide, keywords: [Ozempic, Wegovy] }
  anticoagulants: { english: anticoagulants, keywords: [blood thinners] }
  warfarin: { english: warfarin, keywords: [Coumadin] }
  apixaban: { english: apixaban, keywords: [Eliquis] }
  rivaroxaban: { english: rivaroxaban, keywords: [Xarelto] }
  clopidogrel: { english: clopidogrel, keywords: [Plavix] }
  beta_blockers: { english: beta blockers }
  ace_inhibitors: { english: ACE inhibitors }
  amlodipine: { english: amlodipine, keywords: [Norvasc, Istin] }
  diuretics: { english: diuretics, keywords: [water tablets, water pills] }
  statins: { english: statins }
  glyceryl_trinitrate: { english: glyceryl trinitrate, keywords: [nitroglycerin, GTN] }
  levothyroxine: { english: levothyroxine, keywords: [Synthroid, Euthyrox, thyroxine] }
  omeprazole: { english: omeprazole, keywords: [Prilosec, Losec] }
  antacids: { english: antacids, keywords: [Tums, Rennie] }
  loperamide: { english: loperamide, keywords: [Imodium] }
  laxatives: { english: laxatives }
  oral_rehydration_salts: { english: oral rehydration salts, keywords: [Dioralyte, Pedialyte, ORS] }
  antidepressants: { english: antidepressants }
  sertraline: { english: sertraline, keywords: [Zoloft, Lustral] }
  lithium: { english: lithium, keywords: [Priadel] }
  levetiracetam: { english: levetiracetam, keywords: [Keppra] }
  lamotrigine: { english: lamotrigine, keywords: [Lamictal] }
  valproate: { english: valproate, keywords: [Epilim, Depakote] }
  methylphenidate: { english: methylphenidate, keywords: [Ritalin, Concerta] }
  immunosuppressants: { english: immunosuppressants }
  contraceptive_pill: { english: the contraceptive pill, keywords: [birth control pill, oral contraceptive] }
  local_anaesthetics: { english: local anaesthetics, keywords: [local anesthetics] }
  general_anaesthetics: { english: general anaesthetics, keywords: [general anesthetics] }
  latex: { english: latex, keywords: [natural rubber] }
  iodinated_contrast: { english: iodinated contrast, keywords: [iodine contrast dye] }
  cough_syrup: { english: cough syrup, keywords: [cough medicine, cough mixture] }
  childrens_paracetamol: { english: children’s paracetamol, keywords: [Calpol, infant Tylenol, acetaminophen syrup] }
  childrens_ibuprofen: { english: children’s ibuprofen, keywords: [Nurofen for Children, infant Motrin, ibuprofen syrup] }

toiletries:
  plasters: { english: plasters, keywords: [band-aids, adhesive bandages, Elastoplast] }
  bandage: { english: bandage, keywords: [gauze, dressing] }
  antiseptic: { english: antiseptic, keywords: [disinfectant] }
  thermometer: { english: thermometer }
  nappies: { english: nappies, keywords: [diapers, Pampers] }
  baby_wipes: { english: baby wipes, keywords: [wet wipes] }
  baby_formula: { english: baby formula, keywords: [infant milk, formula milk] }
  dummy: { english: baby’s dummy, keywords: [pacifier, soother] }
  tampons: { english: tampons, keywords: [Tampax, period products] }
  sanitary_towels: { english: sanitary towels, keywords: [pads, sanitary napkins, period products, menstrual pads, maxi pads] }
  condoms: { english: condoms, keywords: [Durex] }
  pregnancy_test: { english: pregnancy test }
  sun_cream: { english: sun cream, keywords: [sunscreen, sunblock, spf, suntan lotion, sun lotion] }
  insect_repellent: { english: insect repellent, keywords: [bug spray, mosquito spray, mosquito repellent, deet] }
  toothbrush: { english: toothbrush }
  toothpaste: { english: toothpaste }
  soap: { english: soap }
  shampoo: { english: shampoo }
  deodorant: { english: deodorant, keywords: [antiperspirant] }
  razor: { english: razor, keywords: [shaver] }
  tissues: { english: tissues, keywords: [Kleenex] }
  toilet_paper: { english: toilet paper, keywords: [loo roll, toilet roll] }
  contact_lens_solution: { english: contact lens solution, keywords: [contacts, saline] }
  eye_drops: { english: eye drops }
  earplugs: { english: earplugs }
  hand_sanitiser: { english: hand sanitiser, keywords: [hand sanitizer, hand gel] }
  face_mask: { english: face mask }
  shower_gel: { english: shower gel, keywords: [body wash] }
  after_sun: { english: after-sun lotion, keywords: [aftersun, aloe vera] }
  lip_balm: { english: lip balm, keywords: [ChapStick] }
  tweezers: { english: tweezers, keywords: [tick remover] }
  comb: { english: comb }
  baby_bottle: { english: baby’s bottle, keywords: [feeding bottle] }
  laundry_detergent: { english: laundry detergent, keywords: [washing powder] }
  incontinence_pads: { english: incontinence pads, keywords: [Tena, Depend] }
  contact_lenses: { english: contact lenses, keywords: [contacts] }
  glucose_test_strips: { english: blood glucose test strips, keywords: [diabetes, glucometer, sugar strips] }
  knee_support: { english: knee support, keywords: [knee brace, knee bandage] }
  insulin_needles: { english: insulin pen needles, keywords: [diabetes, injection] }

clothes:
  t_shirt: { english: T-shirt, keywords: [tee, top] }
  shirt: { english: shirt, keywords: [blouse] }
  jumper: { english: jumper, keywords: [sweater, pullover] }
  jacket: { english: jacket }
  coat: { english: coat }
  raincoat: { english: raincoat, keywords: [waterproof, poncho] }
  trousers: { english: trousers, keywords: [pants, slacks] }
  jeans: { english: jeans }
  shorts: { english: shorts }
  skirt: { english: skirt }
  dress: { english: dress }
  underwear: { english: underwear, keywords: [underpants, knickers, panties] }
  bra: { english: bra }
  socks: { english: socks }
  shoes: { english: shoes }
  trainers: { english: trainers, keywords: [sneakers, running shoes] }
  sandals: { english: sandals, keywords: [flip-flops] }
  boots: { english: boots }
  swimsuit: { english: swimsuit, keywords: [bathing suit, swimming costume, trunks] }
  hat: { english: hat, keywords: [cap] }
  scarf: { english: scarf, keywords: [shawl] }
  gloves: { english: gloves }
  belt: { english: belt }
  helmet: { english: helmet }
  ski_boots: { english: ski boots }

colour:
  black: { english: black }
  white: { english: white }
  grey: { english: grey, keywords: [gray] }
  red: { english: red }
  blue: { english: blue, keywords: [navy] }
  green: { english: green }
  yellow: { english: yellow }
  orange_colour: { english: orange }
  pink: { english: pink }
  purple: { english: purple, keywords: [violet] }
  brown: { english: brown }
  beige: { english: beige, keywords: [tan] }

belongings:
  passport: { english: passport }
  identity_card: { english: identity card, keywords: [id] }
  driving_licence: { english: driving licence, keywords: [drivers license] }
  wallet: { english: wallet, keywords: [purse, billfold] }
  bank_card: { english: bank card, keywords: [credit card, debit card] }
  cash: { english: cash, keywords: [money] }
  phone: { english: phone, keywords: [mobile, cell phone, iPhone] }
  charger: { english: charger, keywords: [charging cable] }
  power_bank: { english: power bank, keywords: [battery pack] }
  plug_adapter: { english: plug adapter, keywords: [travel adaptor] }
  laptop: { english: laptop, keywords: [computer] }
  tablet_computer: { english: tablet computer, keywords: [iPad] }
  camera: { english: camera }
  headphones: { english: headphones, keywords: [earbuds, AirPods] }
  handbag: { english: handbag, keywords: [purse, bag] }
  rucksack: { english: rucksack, keywords: [backpack] }
  suitcase: { english: suitcase, keywords: [luggage, baggage] }
  keys: { english: keys }
  ticket: { english: ticket }
  glasses: { english: glasses, keywords: [spectacles, eyeglasses] }
  sunglasses: { english: sunglasses, keywords: [shades] }
  watch: { english: watch, keywords: [wristwatch] }
  ring: { english: ring, keywords: [jewellery, jewelry] }
  umbrella: { english: umbrella, keywords: [brolly] }
  pushchair: { english: pushchair, keywords: [stroller, buggy, pram] }
  wheelchair: { english: wheelchair }
  walking_stick: { english: walking stick, keywords: [cane] }
  hearing_aid: { english: hearing aid }
  bicycle: { english: bicycle, keywords: [bike] }
  car_key: { english: car key, keywords: [key fob] }
  water_bottle: { english: water bottle, keywords: [flask] }
  pen: { english: pen, keywords: [biro, ballpoint] }
  crutches: { english: crutches }
  skis: { english: skis }
  tent: { english: tent }
  gas_canister: { english: gas canister, keywords: [camping gas, gas cartridge] }
  padlock: { english: padlock }
  soft_toy: { english: soft toy, keywords: [teddy bear, stuffed animal] }

car:
  car: { english: car, keywords: [automobile, vehicle] }
  petrol: { english: petrol, keywords: [gas, gasoline, unleaded] }
  diesel: { english: diesel }
  engine: { english: engine, keywords: [motor] }
  engine_oil: { english: engine oil, keywords: [motor oil] }
  coolant: { english: coolant, keywords: [antifreeze] }
  car_battery: { english: car battery }
  tyre: { english: tyre, keywords: [tire] }
  spare_wheel: { english: spare wheel, keywords: [spare tire] }
  brakes: { english: brakes }
  clutch: { english: clutch }
  gearbox: { english: gearbox, keywords: [transmission, gears] }
  steering_wheel: { english: steering wheel }
  headlight: { english: headlight, keywords: [headlamp] }
  indicator: { english: indicator, keywords: [turn signal, blinker] }
  windscreen: { english: windscreen, keywords: [windshield] }
  windscreen_wipers: { english: windscreen wipers, keywords: [windshield wipers] }
  wing_mirror: { english: wing mirror, keywords: [side mirror] }
  bumper: { english: bumper }
  bonnet: { english: bonnet, keywords: [hood] }
  car_boot: { english: car boot, keywords: [trunk] }
  seat_belt: { english: seat belt }
  number_plate: { english: number plate, keywords: [license plate, registration] }
  snow_chains: { english: snow chains, keywords: [tire chains] }
  warning_light: { english: warning light, keywords: [dashboard light, check engine] }
  jump_leads: { english: jump leads, keywords: [jumper cables] }

home:
  door: { english: door }
  lock: { english: lock }
  window: { english: window }
  light: { english: light, keywords: [lamp, bulb] }
  socket: { english: socket, keywords: [outlet, plug point] }
  heating: { english: heating, keywords: [radiator, heater] }
  air_conditioning: { english: air conditioning, keywords: [ac, aircon, air con, air conditioner, a/c] }
  fan: { english: fan }
  shower: { english: shower }
  tap: { english: tap, keywords: [faucet] }
  sink: { english: sink, keywords: [basin] }
  toilet: { english: toilet, keywords: [loo, wc] }
  fridge: { english: fridge, keywords: [refrigerator] }
  cooker: { english: cooker, keywords: [stove, hob] }
  oven: { english: oven }
  microwave: { english: microwave }
  kettle: { english: kettle }
  dishwasher: { english: dishwasher }
  washing_machine: { english: washing machine, keywords: [washer] }
  iron: { english: iron }
  hairdryer: { english: hairdryer, keywords: [blow dryer] }
  television: { english: television, keywords: [tv] }
  safe: { english: safe, keywords: [safety deposit box] }
  towel: { english: towel }
  pillow: { english: pillow }
  blanket: { english: blanket, keywords: [duvet, comforter] }
  bed_sheet: { english: sheet, keywords: [bed linen, bedding] }
  rubbish_bin: { english: rubbish bin, keywords: [trash can, garbage] }
  lift: { english: lift, keywords: [elevator] }
  remote_control: { english: remote control, keywords: [remote] }
  corkscrew: { english: corkscrew, keywords: [wine opener] }
  coffee_machine: { english: coffee machine, keywords: [coffee maker] }

place:
  cash_machine: { english: cash machine, keywords: [atm, cashpoint] }
  bank: { english: bank }
  pharmacy: { english: pharmacy, keywords: [chemist, drugstore] }
  hospital: { english: hospital }
  police_station: { english: police station }
  post_office: { english: post office }
  supermarket: { english: supermarket, keywords: [grocery store, groceries] }
  bakery: { english: bakery, keywords: [baker] }
  market: { english: market }
  railway_station: { english: railway station, keywords: [train station, rail station] }
  metro_station: { english: metro station, keywords: [subway, underground, tube] }
  bus_stop: { english: bus stop }
  taxi_rank: { english: taxi rank, keywords: [cab stand, taxi stand] }
  petrol_station: { english: petrol station, keywords: [gas station, filling station] }
  car_park: { english: car park, keywords: [parking lot, parking garage] }
  tourist_office: { english: tourist office, keywords: [visitor center, tourist information] }
  public_toilet: { english: public toilet, keywords: [restroom, bathroom, wc] }
  launderette: { english: launderette, keywords: [laundromat, coin laundry] }
  hairdresser: { english: hairdresser, keywords: [barber, salon] }
  playground: { english: playground, keywords: [play area] }
  beach: { english: beach, keywords: [seaside] }
  town_centre: { english: town centre, keywords: [downtown, city center] }
  restaurant: { english: restaurant, keywords: [somewhere to eat] }
  convenience_store: { english: convenience store, keywords: [corner shop, konbini, minimarket] }
  swimming_pool: { english: swimming pool, keywords: [pool] }
  repair_garage: { english: car repair garage, keywords: [mechanic, auto shop] }
  bike_shop: { english: bike shop, keywords: [bicycle repair] }
  optician: { english: optician, keywords: [optometrist, glasses shop] }
