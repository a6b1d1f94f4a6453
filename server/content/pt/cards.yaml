healthTitle:
  target: Informação médica
  english: Medical information
addressTitle:
  target: Morada
  english: Address
precaution:
  target: Por favor, usem tachos, frigideiras, tábuas e utensílios limpos.
  english: Please use clean pots, pans, boards and utensils.
groups:
  allergy:
    title:
      target: Alergia alimentar grave
      english: Severe food allergy
    statements:
      self:
        target: 'Tenho uma alergia grave. Não posso comer nem beber nada que contenha:'
        english: 'I have a severe allergy. I must not eat or drink anything containing:'
      son:
        target: 'O meu filho tem uma alergia grave. Não pode comer nem beber nada que contenha:'
        english: 'My son has a severe allergy. He must not eat or drink anything containing:'
      daughter:
        target: 'A minha filha tem uma alergia grave. Não pode comer nem beber nada que contenha:'
        english: 'My daughter has a severe allergy. She must not eat or drink anything containing:'
      malePartner:
        target: 'O meu companheiro tem uma alergia grave. Não pode comer nem beber nada que contenha:'
        english: 'My partner has a severe allergy. He must not eat or drink anything containing:'
      femalePartner:
        target: 'A minha companheira tem uma alergia grave. Não pode comer nem beber nada que contenha:'
        english: 'My partner has a severe allergy. She must not eat or drink anything containing:'
  coeliac:
    title:
      target: Doença celíaca
      english: Coeliac disease
    statements:
      self:
        target: 'Tenho doença celíaca. Não posso comer nem beber nada que contenha:'
        english: 'I have coeliac disease. I must not eat or drink anything containing:'
      son:
        target: 'O meu filho tem doença celíaca. Não pode comer nem beber nada que contenha:'
        english: 'My son has coeliac disease. He must not eat or drink anything containing:'
      daughter:
        target: 'A minha filha tem doença celíaca. Não pode comer nem beber nada que contenha:'
        english: 'My daughter has coeliac disease. She must not eat or drink anything containing:'
      malePartner:
        target: 'O meu companheiro tem doença celíaca. Não pode comer nem beber nada que contenha:'
        english: 'My partner has coeliac disease. He must not eat or drink anything containing:'
      femalePartner:
        target: 'A minha companheira tem doença celíaca. Não pode comer nem beber nada que contenha:'
        english: 'My partner has coeliac disease. She must not eat or drink anything containing:'
  intolerance:
    title:
      target: Intolerância alimentar
      english: Food intolerance
    statements:
      self:
        target: 'Tenho uma intolerância. Fico doente se consumir:'
        english: 'I have an intolerance. I get ill if I eat or drink:'
      son:
        target: 'O meu filho tem uma intolerância. Fica doente se consumir:'
        english: 'My son has an intolerance. He gets ill if he eats or drinks:'
      daughter:
        target: 'A minha filha tem uma intolerância. Fica doente se consumir:'
        english: 'My daughter has an intolerance. She gets ill if she eats or drinks:'
      malePartner:
        target: 'O meu companheiro tem uma intolerância. Fica doente se consumir:'
        english: 'My partner has an intolerance. He gets ill if he eats or drinks:'
      femalePartner:
        target: 'A minha companheira tem uma intolerância. Fica doente se consumir:'
        english: 'My partner has an intolerance. She gets ill if she eats or drinks:'
  diet:
    title:
      target: Regime alimentar
      english: Diet
    statements:
      self:
        target: 'Por opção ou convicção, não consumo:'
        english: 'By choice or belief, I do not eat or drink:'
      son:
        target: 'Por opção ou convicção, o meu filho não consome:'
        english: 'By choice or belief, my son does not eat or drink:'
      daughter:
        target: 'Por opção ou convicção, a minha filha não consome:'
        english: 'By choice or belief, my daughter does not eat or drink:'
      malePartner:
        target: 'Por opção ou convicção, o meu companheiro não consome:'
        english: 'By choice or belief, my partner does not eat or drink:'
      femalePartner:
        target: 'Por opção ou convicção, a minha companheira não consome:'
        english: 'By choice or belief, my partner does not eat or drink:'
  condition:
    title:
      target: Situação clínica
      english: Medical conditions
    statements:
      self:
        target: 'A minha situação clínica é esta:'
        english: 'I have these medical conditions:'
      son:
        target: 'O meu filho tem esta situação clínica:'
        english: 'My son has these medical conditions:'
      daughter:
        target: 'A minha filha tem esta situação clínica:'
        english: 'My daughter has these medical conditions:'
      malePartner:
        target: 'O meu companheiro tem esta situação clínica:'
        english: 'My partner has these medical conditions:'
      femalePartner:
        target: 'A minha companheira tem esta situação clínica:'
        english: 'My partner has these medical conditions:'
  medicine:
    title:
      target: Medicação
      english: Medicines
    statements:
      self:
        target: 'Faço esta medicação:'
        english: 'I take these medicines:'
      son:
        target: 'O meu filho faz esta medicação:'
        english: 'My son takes these medicines:'
      daughter:
        target: 'A minha filha faz esta medicação:'
        english: 'My daughter takes these medicines:'
      malePartner:
        target: 'O meu companheiro faz esta medicação:'
        english: 'My partner takes these medicines:'
      femalePartner:
        target: 'A minha companheira faz esta medicação:'
        english: 'My partner takes these medicines:'
  medicineAllergy:
    title:
      target: Alergia a medicamentos
      english: Allergy to medicines
    statements:
      self:
        target: 'Tenho alergia ao seguinte, que não me pode ser administrado:'
        english: 'I am allergic to the following and must not be given it:'
      son:
        target: 'O meu filho tem alergia ao seguinte, que não lhe pode ser administrado:'
        english: 'My son is allergic to the following and must not be given it:'
      daughter:
        target: 'A minha filha tem alergia ao seguinte, que não lhe pode ser administrado:'
        english: 'My daughter is allergic to the following and must not be given it:'
      malePartner:
        target: 'O meu companheiro tem alergia ao seguinte, que não lhe pode ser administrado:'
        english: 'My partner is allergic to the following and must not be given it:'
      femalePartner:
        target: 'A minha companheira tem alergia ao seguinte, que não lhe pode ser administrado:'
        english: 'My partner is allergic to the following and must not be given it:'
  access:
    title:
      target: Necessidades de acessibilidade
      english: Access needs
    statements:
      self:
        target: 'Tenho estas necessidades de acessibilidade:'
        english: 'I have these access needs:'
      son:
        target: 'O meu filho tem estas necessidades de acessibilidade:'
        english: 'My son has these access needs:'
      daughter:
        target: 'A minha filha tem estas necessidades de acessibilidade:'
        english: 'My daughter has these access needs:'
      malePartner:
        target: 'O meu companheiro tem estas necessidades de acessibilidade:'
        english: 'My partner has these access needs:'
      femalePartner:
        target: 'A minha companheira tem estas necessidades de acessibilidade:'
        english: 'My partner has these access needs:'
questions:
  allergy:
    target: Este prato está isento de tudo o que consta neste cartão, incluindo vestígios?
    english: Is this dish free of everything on this card, including traces?
    responses:
      - target: Não contém nenhum destes ingredientes, nem sequer vestígios.
        english: It contains none of these ingredients, not even traces.
        suitability: suitable
      - target: Contém, ou pode conter, pelo menos um destes ingredientes.
        english: It contains, or may contain, at least one of these ingredients.
        suitability: unsuitable
      - target: Não sei. Vou perguntar na cozinha.
        english: I don’t know. I’ll ask in the kitchen.
        suitability: unknown
  diet:
    target: Este prato está isento de tudo o que consta neste cartão?
    english: Is this dish free of everything on this card?
    responses:
      - target: Não contém nenhum destes ingredientes.
        english: It contains none of these ingredients.
        suitability: suitable
      - target: Contém, ou pode conter, pelo menos um destes ingredientes.
        english: It contains, or may contain, at least one of these ingredients.
        suitability: unsuitable
      - target: Não sei. Vou perguntar na cozinha.
        english: I don’t know. I’ll ask in the kitchen.
        suitability: unknown
  health:
    target: Por favor, tenha tudo isto em conta antes de dar qualquer medicamento ou tratamento.
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: Li tudo e vou ter isso em conta.
        english: I’ve read it all and will take it into account.
      - target: Tenho de falar primeiro com um médico.
        english: I need to speak to a doctor first.
      - target: Mostre-me as caixas dos medicamentos.
        english: Show me the medicine boxes.
  access:
    target: Pode ajudar?
    english: Can you help?
    responses:
      - target: Claro, diga-me o que devo fazer.
        english: Of course. Tell me what to do.
      - target: Aguarde aqui, vou chamar um colega.
        english: Wait here. I’ll call a colleague.
      - target: Lamento, aqui não é possível.
        english: I’m sorry, it isn’t possible here.
  address:
    target: Leve-me a esta morada, por favor.
    english: Please take me to this address.
    responses:
      - target: Com certeza, pode entrar.
        english: Certainly, get in.
      - target: Não conheço, vou ver no mapa.
        english: I don’t know it. I’ll look on the map.
      - target: Lamento, não posso ir até lá.
        english: I’m sorry, I can’t go there.
items:
  gluten:
    target: glúten
    english: gluten
    detail:
      target: 'Trigo, cevada, centeio e aveia: também pão, broa, massa, pão ralado, açorda, migas, alheira, farinheira, cerveja e farinha nos molhos.'
      english: 'Wheat, barley, rye and oats: also bread, corn bread, pasta, breadcrumbs, açorda and migas bread dishes, alheira and farinheira sausage, beer and flour in sauces.'
  wheat:
    target: trigo
    english: wheat
    detail:
      target: Também farinha, pão, massa, pão ralado, salgados, bolos, alheira e farinheira.
      english: Also flour, bread, pasta, breadcrumbs, savouries, cakes, and alheira and farinheira sausage.
  buckwheat:
    target: trigo-sarraceno
    english: buckwheat
    detail:
      target: Também a farinha, usada em crepes e em pão sem glúten.
      english: Also its flour, used in crêpes and gluten-free bread.
  peanuts:
    target: amendoim
    english: peanuts
    detail:
      target: Também óleo e manteiga de amendoim, e óleo de fritar que o contenha.
      english: Also peanut oil and peanut butter, and frying oil that contains it.
  tree_nuts:
    target: frutos de casca rija
    english: tree nuts
    detail:
      target: 'Frutos secos como amêndoa, avelã, noz, caju, pistácio, noz-pecã, castanha do Brasil e macadâmia: também em bolos, doces conventuais, maçapão e licores.'
      english: 'Nuts such as almond, hazelnut, walnut, cashew, pistachio, pecan, Brazil nut and macadamia: also in cakes, convent sweets, marzipan and liqueurs.'
  walnut:
    target: nozes
    english: walnuts
    detail:
      target: Também em bolos, pão, saladas e óleo de noz.
      english: Also in cakes, bread, salads and walnut oil.
  cashew:
    target: caju
    english: cashews
    detail:
      target: Também em molhos, misturas de frutos secos e queijos veganos.
      english: Also in sauces, mixed nuts and vegan cheeses.
  milk:
    target: leite
    english: milk
    detail:
      target: Também manteiga, natas, queijo, iogurte, molho branco, puré e produtos lácteos sem lactose.
      english: Also butter, cream, cheese, yoghurt, white sauce, mash and lactose-free dairy products.
  egg:
    target: ovo
    english: egg
    detail:
      target: 'Gema e clara: também maionese, panados, salgados, bolos, doces de ovos e massa pincelada com ovo.'
      english: 'Yolk and white: also mayonnaise, breaded food, savouries, cakes, egg sweets and egg-glazed pastry.'
  fish:
    target: peixe
    english: fish
    detail:
      target: Também bacalhau, atum, anchovas, ovas, patê de sardinha, caldo de peixe e óleo onde se fritou peixe.
      english: Also salt cod, tuna, anchovies, roe, sardine pâté, fish stock and oil in which fish was fried.
  shellfish:
    target: marisco e moluscos
    english: shellfish, including molluscs
    detail:
      target: 'Camarão, caranguejo, lagosta, percebes, amêijoas, mexilhão, lapas, lulas, choco, polvo e caracóis: também em caldos, molhos e rissóis.'
      english: 'Prawns, crab, lobster, goose barnacles, clams, mussels, limpets, squid, cuttlefish, octopus and snails: also in stocks, sauces and rissoles.'
  crustaceans:
    target: crustáceos
    english: crustaceans
    detail:
      target: 'Camarão, gambas, caranguejo, sapateira, lagosta e percebes: também em caldos, molhos e rissóis.'
      english: 'Shrimps, prawns, crab, brown crab, lobster and goose barnacles: also in stocks, sauces and rissoles.'
  prawn:
    target: camarão
    english: prawns
    detail:
      target: Também gambas, rissóis de camarão e caldo de marisco.
      english: Also king prawns, prawn rissoles and shellfish stock.
  crab:
    target: caranguejo
    english: crab
    detail:
      target: Também sapateira, santola, delícias do mar e caldo de marisco.
      english: Also brown crab, spider crab, crab sticks and shellfish stock.
  molluscs:
    target: moluscos
    english: molluscs
    detail:
      target: 'Amêijoas, berbigão, mexilhão, ostras, lapas, lulas, choco, polvo e caracóis: também em caldos e na carne de porco à alentejana.'
      english: 'Clams, cockles, mussels, oysters, limpets, squid, cuttlefish, octopus and snails: also in stocks and Alentejo-style pork.'
  soy:
    target: soja
    english: soya
    detail:
      target: Também molho de soja, tofu, óleo e lecitina de soja, e alguns enchidos e margarinas.
      english: Also soy sauce, tofu, soya oil and lecithin, and some sausages and margarines.
  sesame:
    target: sésamo
    english: sesame
    detail:
      target: 'Sementes, óleo e pasta: também em pão, tostas e húmus.'
      english: 'Seeds, oil and paste: also in bread, crackers and hummus.'
  celery:
    target: aipo
    english: celery
    detail:
      target: Também em sopas, molhos e cubos de caldo.
      english: Also in soups, sauces and stock cubes.
  mustard:
    target: mostarda
    english: mustard
    detail:
      target: Também em maionese, vinagrete, molho de bife e molho de francesinha.
      english: Also in mayonnaise, vinaigrette, steak sauce and francesinha sauce.
  sulphites:
    target: sulfitos
    english: sulphites
    detail:
      target: Também em vinho, vinagre, carne marinada, fruta seca e camarão.
      english: Also in wine, vinegar, marinated meat, dried fruit and prawns.
  lupin:
    target: tremoço
    english: lupin
    detail:
      target: Também farinha de tremoço, em pão e bolos.
      english: Also lupin flour, in bread and cakes.
  lactose:
    target: lactose
    english: lactose
    detail:
      target: Leite, natas, manteiga, iogurte, queijo fresco, gelados e molho branco.
      english: Milk, cream, butter, yoghurt, fresh cheese, ice cream and white sauce.
  pork:
    target: carne de porco
    english: pork
    detail:
      target: Também banha, toucinho, presunto, fiambre, chouriço e outros enchidos, gelatina e sopa feita com eles.
      english: Also lard, bacon, cured and cooked ham, chouriço and other sausages, gelatine and soup made with them.
  alcohol:
    target: álcool
    english: alcohol
    detail:
      target: Também vinho, cerveja ou aguardente em temperos, molhos e sobremesas.
      english: Also wine, beer or brandy in marinades, sauces and desserts.
  vegetarian:
    target: carne, peixe e marisco
    english: meat, fish and seafood
    detail:
      target: 'Alimentação vegetariana: também sem frango, atum, fiambre, chouriço, banha, gelatina nem caldo de carne ou de peixe.'
      english: 'Vegetarian diet: also no chicken, tuna, ham, chouriço, lard, gelatine, or meat or fish stock.'
  vegan:
    target: produtos de origem animal
    english: animal products
    detail:
      target: 'Alimentação vegana: sem carne, peixe, marisco, ovos, leite, queijo, manteiga, mel, banha, gelatina nem caldos de origem animal.'
      english: 'Vegan diet: no meat, fish, seafood, eggs, milk, cheese, butter, honey, lard, gelatine or animal stocks.'
  halal:
    target: porco, álcool e carne que não seja halal
    english: pork, alcohol and meat that is not halal
    detail:
      target: 'Alimentação halal: também sem banha, enchidos, sangue, gelatina nem vinho no tempero.'
      english: 'Halal diet: also no lard, sausages, blood, gelatine or wine in the marinade.'
  kosher:
    target: porco, marisco e alimentos que não sejam kosher
    english: pork, shellfish and food that is not kosher
    detail:
      target: 'Alimentação kosher: também sem banha, sangue, polvo, lulas nem carne misturada com laticínios.'
      english: 'Kosher diet: also no lard, blood, octopus, squid or meat mixed with dairy.'
  wheelchair:
    target: cadeira de rodas
    english: wheelchair
    detail:
      target: É necessário um acesso sem degraus, com rampa ou elevador.
      english: Step-free access is needed, with a ramp or a lift.
  limited_walking:
    target: dificuldade em andar
    english: difficulty walking
    detail:
      target: É preferível um percurso curto, sem escadas e com lugares para descansar.
      english: A short route is best, without stairs and with places to rest.
  blind:
    target: cegueira
    english: blindness
    detail:
      target: Por favor, explique em voz alta e ofereça o braço para guiar.
      english: Please explain aloud and offer your arm as a guide.
  low_vision:
    target: baixa visão
    english: low vision
    detail:
      target: Por favor, leia em voz alta o que estiver escrito.
      english: Please read aloud anything that is written.
  deaf:
    target: surdez
    english: deafness
    detail:
      target: Por favor, comunique por escrito.
      english: Please communicate in writing.
  hard_of_hearing:
    target: dificuldade auditiva
    english: hearing difficulty
    detail:
      target: Por favor, fale de frente e com clareza, ou escreva.
      english: Please speak face to face and clearly, or write.
  assistance_dog:
    target: cão de assistência
    english: assistance dog
    detail:
      target: O cão está a trabalhar e tem de ficar junto da pessoa que acompanha.
      english: The dog is working and must stay with the person it accompanies.
