note: >-
  Show the first phrase for your restriction before ordering, and ask the waiter to check with the kitchen. Pork and lard turn up in soups
  and pastries, egg in most sweets, and shellfish in some meat dishes. If the answer is uncertain, do not eat the dish.
sections:
  Any food:
    state-food-allergy:
      intent: state_food_allergy
      target: Tenho alergia grave {food}. Este prato contém esse ingrediente, mesmo que só vestígios?
      english: I have a severe allergy to {food}. Does this dish contain any, even traces?
      slots: {food: food_allergen}
      responses:
        - target: Não contém, nem vestígios.
          meaning: It contains none, not even traces.
        - target: Contém ou pode conter, não coma.
          meaning: It does or may do; don’t eat it.
        - target: Não sei, vou perguntar na cozinha.
          meaning: I don’t know; I’ll ask in the kitchen.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: O meu filho tem alergia grave {food}. Este prato contém esse ingrediente, mesmo que só vestígios?
      english: My son has a severe allergy to {food}. Does this dish contain any, even traces?
      slots: {food: food_allergen=egg}
      responses:
        - target: Não contém, nem vestígios.
          meaning: It contains none, not even traces.
        - target: Contém ou pode conter, não lhe dê.
          meaning: It does or may do; don’t give it to your child.
        - target: Não sei, vou perguntar na cozinha.
          meaning: I don’t know; I’ll ask in the kitchen.
    daughter-food-allergy:
      target: A minha filha tem alergia grave {food}. Este prato contém esse ingrediente, mesmo que só vestígios?
      english: My daughter has a severe allergy to {food}. Does this dish contain any, even traces?
      slots: {food: food_allergen=egg}
      responses:
        - target: Não contém, nem vestígios.
          meaning: It contains none, not even traces.
        - target: Contém ou pode conter, não lhe dê.
          meaning: It does or may do; don’t give it to your child.
        - target: Não sei, vou perguntar na cozinha.
          meaning: I don’t know; I’ll ask in the kitchen.
    state-food-intolerance:
      intent: state_food_intolerance
      target: Tenho intolerância {food}.
      english: I have an intolerance to {food}.
      slots: {food: food_allergen=onion}
      responses:
        - target: Vou ver que pratos pode comer.
          meaning: I’ll see which dishes you can eat.
        - target: Pode comer uma pequena quantidade?
          meaning: Can you eat a small amount?
          answers:
            - target: Um pouco não faz mal.
              english: A little does no harm.
            - target: Não, nada.
              english: No, none at all.
    state-food-avoided:
      intent: state_food_avoided
      target: Não como nada com {food}.
      english: I don’t eat anything with {food} in it.
      slots: {food: food=pork}
      responses:
        - target: Vou avisar a cozinha.
          meaning: I’ll tell the kitchen.
        - target: É alergia?
          meaning: Is it an allergy?
          answers:
            - target: Sim, é alergia.
              english: Yes, it’s an allergy.
            - target: Não é alergia, é por opção.
              english: It isn’t an allergy; it’s by choice.
    ask-contains-food:
      intent: ask_contains_food
      target: Isto leva {food}?
      english: Does this contain {food}?
      slots: {food: food=milk}
      responses:
        - target: Leva, sim.
          meaning: Yes, it does.
        - target: A receita não leva.
          meaning: It isn’t in the recipe.
        - target: Não sei, vou confirmar.
          meaning: I don’t know; I’ll check.
  Checking:
    allergy-intolerance:
      speakerRole: staff
      target: Tem alguma alergia ou intolerância?
      english: Do you have any allergy or intolerance?
      responses:
        - target: Tenho, vou mostrar-lhe.
          meaning: I do; I’ll show you.
        - target: Não, como de tudo.
          meaning: No, I eat everything.
    may-see-allergen-list:
      intent: ask_allergen_list
      target: Posso ver a lista de alergénios?
      english: May I see the allergen list?
      responses:
        - target: Vou buscá-la.
          meaning: I’ll fetch it.
        - target: Não há lista, chamo o cozinheiro.
          meaning: There’s no list; I’ll get the cook.
    show-cook:
      target: Pode mostrar isto ao cozinheiro?
      english: Could you show this to the cook?
      responses:
        - target: Posso levar o telemóvel?
          meaning: May I take the phone?
          answers:
            - target: Pode, claro.
              english: Yes, of course.
            - target: Prefiro que ele venha cá.
              english: I’d rather he came here.
        - target: Ele vem cá à mesa.
          meaning: He’ll come to the table.
    even-tiny-amount-dangerous:
      target: Mesmo uma quantidade mínima é perigosa para mim.
      english: Even a tiny amount is dangerous for me.
      responses:
        - target: Vou avisar toda a cozinha.
          meaning: I’ll tell the whole kitchen.
        - target: Então não podemos garantir.
          meaning: Then we can’t guarantee it.
    picking-off-isnt-enough:
      target: Não basta tirar do prato, tem de ser feito de novo.
      english: Picking it off isn’t enough; it has to be made afresh.
      responses:
        - target: Fazemos outro de raiz.
          meaning: We’ll make another from scratch.
        - target: Então é melhor escolher outra coisa.
          meaning: Then you’d better choose something else.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: O que leva este prato?
      english: What’s in this dish?
      responses:
        - target: Vou buscar a lista de ingredientes.
          meaning: I’ll get the list of ingredients.
        - target: Há alguma coisa que não possa comer?
          meaning: Is there anything you can’t eat?
          answers:
            - target: Não posso comer nada com {food}.
              english: I can’t eat anything with {food} in it.
              slots: {food: food}
            - target: Não há, é só para saber.
              english: There isn’t; I’d just like to know.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: Podem usar tachos, frigideiras, tábuas e utensílios limpos?
      english: Can you use clean pots, pans, boards and utensils?
      responses:
        - target: Sim, preparamos tudo à parte.
          meaning: Yes, we’ll prepare everything separately.
        - target: A cozinha é pequena, não podemos garantir.
          meaning: The kitchen is small; we can’t guarantee it.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Pode confirmar com o cozinheiro?
      english: Could you check with the chef?
      responses:
        - target: Vou já perguntar.
          meaning: I’ll ask right away.
        - target: Ele também não tem a certeza.
          meaning: He isn’t sure either.
  Dishes on offer:
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: Tem pratos vegetarianos?
      english: Do you have vegetarian dishes?
      responses:
        - target: Temos, estão assinalados na ementa.
          meaning: We do; they’re marked on the menu.
        - target: Só omelete ou salada.
          meaning: Only an omelette or salad.
    ask-vegan-options:
      intent: ask_vegan_options
      target: Tem pratos veganos?
      english: Do you have vegan dishes?
      responses:
        - target: Posso pedir arroz com legumes.
          meaning: I can ask for rice and vegetables.
        - target: Não temos nada vegano.
          meaning: We have nothing vegan.
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: Tem pratos sem glúten?
      english: Do you have gluten-free dishes?
      responses:
        - target: Temos, mas pode haver vestígios.
          meaning: We do, but there may be traces.
        - target: Tem doença celíaca?
          meaning: Do you have coeliac disease?
          answers:
            - target: Sim, não posso comer nem vestígios.
              english: Yes, I can’t eat even traces.
            - target: Não, só tenho intolerância.
              english: No, I only have an intolerance.
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: Tem alguma coisa sem lactose?
      english: Do you have anything lactose-free?
      responses:
        - target: Temos leite sem lactose.
          meaning: We have lactose-free milk.
        - target: Vou ver que pratos não levam leite.
          meaning: I’ll see which dishes have no milk.
    ask-halal-options:
      intent: ask_halal_options
      target: Tem comida halal?
      english: Do you have halal food?
      responses:
        - target: A nossa carne tem certificado halal.
          meaning: Our meat is certified halal.
        - target: Não, mas temos peixe grelhado.
          meaning: No, but we have grilled fish.
    ask-kosher-options:
      intent: ask_kosher_options
      target: Tem comida kosher?
      english: Do you have kosher food?
      responses:
        - target: Só produtos embalados.
          meaning: Only packaged products.
        - target: Lamento, não temos.
          meaning: I’m sorry, we don’t.
  Coeliac disease:
    coeliac-disease-cant-eat:
      dietaryRestriction: coeliac
      target: 'Tenho doença celíaca: não posso comer glúten, nem trigo, centeio, cevada ou aveia. Este prato tem glúten, mesmo que só vestígios?'
      english: 'I have coeliac disease: I can’t eat gluten, wheat, rye, barley or oats. Does this dish contain gluten, even traces?'
      responses:
        - target: Não tem glúten, nem vestígios, e é preparado à parte.
          meaning: It has no gluten, not even traces, and is prepared separately.
          suitability: unknown
        - target: Leva farinha de trigo, não pode comer.
          meaning: It has wheat flour; you can’t eat it.
          suitability: unsuitable
        - target: Não sei se tem glúten, vou perguntar.
          meaning: I don’t know if it has gluten; I’ll ask.
          suitability: unknown
    use-separate-oil-utensils:
      dietaryRestriction: coeliac
      target: Usam óleo e utensílios separados para a comida sem glúten?
      english: Do you use separate oil and utensils for gluten-free food?
      responses:
        - target: É tudo separado, sem contacto com glúten.
          meaning: It’s all separate, with no gluten contact.
          suitability: unknown
        - target: Fritamos tudo no óleo dos panados.
          meaning: We fry everything in the same oil as breaded food.
          suitability: unsuitable
        - target: Não sei como fazem na cozinha.
          meaning: I don’t know how the kitchen does it.
          suitability: unknown
    bread-alheira-farinheira-sausage:
      dietaryRestriction: coeliac
      target: Leva pão, alheira, farinheira ou cerveja? Têm glúten.
      english: Does it have bread, alheira or farinheira sausage, or beer? They contain gluten.
      responses:
        - target: Não leva nada com glúten.
          meaning: It has nothing containing gluten.
          suitability: unknown
        - target: Leva pão, por isso tem glúten.
          meaning: It has bread, so it contains gluten.
          suitability: unsuitable
        - target: Tenho de confirmar os ingredientes.
          meaning: I need to check the ingredients.
          suitability: unknown
  Peanuts:
    severe-peanut-allergy-dish:
      dietaryRestriction: peanuts
      target: Tenho alergia grave ao amendoim. Este prato leva amendoim, mesmo que só vestígios?
      english: I have a severe peanut allergy. Does this dish contain peanuts, even traces?
      responses:
        - target: Não leva amendoim, nem vestígios.
          meaning: It contains no peanuts, not even traces.
          suitability: unknown
        - target: Leva amendoim, não coma.
          meaning: It contains peanuts; don’t eat it.
          suitability: unsuitable
        - target: Não sei se leva amendoim, vou perguntar.
          meaning: I don’t know if it has peanuts; I’ll ask.
          suitability: unknown
    use-peanut-oil-peanut:
      dietaryRestriction: peanuts
      target: Usam óleo de amendoim, ou pode haver vestígios de amendoim?
      english: Do you use peanut oil, or could there be peanut traces?
      responses:
        - target: Não entra amendoim nesta cozinha.
          meaning: No peanut comes into this kitchen.
          suitability: unknown
        - target: Fritamos em óleo de amendoim.
          meaning: We fry in peanut oil.
          suitability: unsuitable
        - target: Não sei, tenho de ver o rótulo do óleo.
          meaning: I don’t know; I need to check the oil’s label.
          suitability: unknown
  Tree nuts:
    severe-allergy-tree-nuts:
      dietaryRestriction: tree_nuts
      target: Tenho alergia grave a frutos de casca rija, como amêndoa, noz, avelã e caju. Isto leva algum, mesmo que só vestígios?
      english: I have a severe allergy to tree nuts, such as almond, walnut, hazelnut and cashew. Does this contain any, even traces?
      responses:
        - target: Não leva frutos de casca rija, nem vestígios.
          meaning: It contains no tree nuts, not even traces.
          suitability: unknown
        - target: Leva amêndoa, não coma.
          meaning: It contains almond; don’t eat it.
          suitability: unsuitable
        - target: Não tenho a certeza, vou ver a receita.
          meaning: I’m not sure; I’ll check the recipe.
          suitability: unknown
    sweet-contain-ground-almond:
      dietaryRestriction: tree_nuts
      target: O doce tem amêndoa moída ou esteve em contacto com frutos secos?
      english: Does the sweet contain ground almond, or has it touched nuts?
      responses:
        - target: Não tem frutos secos nem esteve em contacto com eles.
          meaning: It has no nuts and hasn’t touched any.
          suitability: unknown
        - target: Tem amêndoa na massa.
          meaning: There’s almond in the mixture.
          suitability: unsuitable
        - target: Vem de fora, não sei dizer.
          meaning: It’s bought in; I can’t say.
          suitability: unknown
  Milk:
    allergic-milk-including-butter:
      dietaryRestriction: milk
      target: Tenho alergia ao leite, incluindo manteiga, natas e queijo. Este prato leva leite ou derivados, mesmo que só vestígios?
      english: I’m allergic to milk, including butter, cream and cheese. Does this dish contain milk or dairy products, even traces?
      responses:
        - target: Não leva leite nem derivados, nem sequer vestígios.
          meaning: It has no milk or dairy products, not even traces.
          suitability: unknown
        - target: Leva natas, não pode comer.
          meaning: It has cream; you can’t eat it.
          suitability: unsuitable
        - target: Não sei se leva leite, vou confirmar.
          meaning: I don’t know if it has milk; I’ll check.
          suitability: unknown
    put-butter-sauce-grill:
      dietaryRestriction: milk
      target: Põem manteiga no molho ou na grelha? Não posso comer manteiga, nem mesmo sem lactose.
      english: Do you put butter in the sauce or on the grill? I can’t eat butter, even if it’s lactose-free.
      responses:
        - target: Só usamos azeite, nada de manteiga.
          meaning: We use only olive oil, no butter.
          suitability: unknown
        - target: Leva sempre manteiga.
          meaning: It always has butter.
          suitability: unsuitable
        - target: Não sei se a margarina tem leite.
          meaning: I don’t know if the margarine has milk.
          suitability: unknown
  Egg:
    allergic-egg-both-yolk:
      dietaryRestriction: egg
      target: Tenho alergia ao ovo, gema e clara. Isto leva ovo, mesmo que só vestígios?
      english: I’m allergic to egg, both yolk and white. Does this contain egg, even traces?
      responses:
        - target: Não leva ovo, nem vestígios.
          meaning: It contains no egg, not even traces.
          suitability: unknown
        - target: Leva ovo, não coma.
          meaning: It contains egg; don’t eat it.
          suitability: unsuitable
        - target: Não sei se leva ovo, vou perguntar.
          meaning: I don’t know if it has egg; I’ll ask.
          suitability: unknown
    glazed-breaded-egg-mayonnaise:
      dietaryRestriction: egg
      target: É pincelado ou panado com ovo, ou leva maionese?
      english: Is it glazed or breaded with egg, or does it have mayonnaise?
      responses:
        - target: Não tem ovo de forma nenhuma.
          meaning: It has no egg in any form.
          suitability: unknown
        - target: É passado por ovo.
          meaning: It’s dipped in egg.
          suitability: unsuitable
        - target: Já vem feito, não sei.
          meaning: It comes ready-made; I don’t know.
          suitability: unknown
  Fish:
    allergic-all-fish-including:
      dietaryRestriction: fish
      target: Tenho alergia a todo o tipo de peixe, incluindo bacalhau e atum. Este prato leva peixe, mesmo que só vestígios?
      english: I’m allergic to all fish, including salt cod and tuna. Does this dish contain fish, even traces?
      responses:
        - target: Não leva peixe, nem vestígios.
          meaning: It contains no fish, not even traces.
          suitability: unknown
        - target: Leva caldo de peixe, não coma.
          meaning: It has fish stock; don’t eat it.
          suitability: unsuitable
        - target: Não sei de que é o caldo, vou ver.
          meaning: I don’t know what the stock is; I’ll check.
          suitability: unknown
    cooked-same-grill-same:
      dietaryRestriction: fish
      target: É feito na mesma grelha ou no mesmo óleo que o peixe?
      english: Is it cooked on the same grill or in the same oil as fish?
      responses:
        - target: É feito à parte, sem tocar em peixe.
          meaning: It’s cooked separately, without touching fish.
          suitability: unknown
        - target: Vai à mesma grelha que o peixe.
          meaning: It goes on the same grill as the fish.
          suitability: unsuitable
        - target: Tenho de perguntar ao cozinheiro.
          meaning: I’ll have to ask the cook.
          suitability: unknown
  Shellfish:
    severe-allergy-shellfish-molluscs:
      dietaryRestriction: shellfish
      target: Tenho alergia grave a marisco e moluscos, como camarão, amêijoas, polvo e lulas. Isto leva algum, mesmo que só vestígios?
      english: I have a severe allergy to shellfish and molluscs, such as prawns, clams, octopus and squid. Does this contain any, even traces?
      responses:
        - target: Não leva marisco nem moluscos, nem sequer vestígios.
          meaning: It has no shellfish or molluscs, not even traces.
          suitability: unknown
        - target: Leva amêijoas, não coma.
          meaning: It has clams; don’t eat it.
          suitability: unsuitable
        - target: Não sei se leva marisco, vou perguntar.
          meaning: I don’t know if it has shellfish; I’ll ask.
          suitability: unknown
    shellfish-stock-sauce-use:
      dietaryRestriction: shellfish
      target: O molho tem caldo de marisco, ou usam o óleo dos rissóis de camarão?
      english: Is there shellfish stock in the sauce, or do you use the oil from the prawn rissoles?
      responses:
        - target: Não tem qualquer contacto com marisco.
          meaning: It has no contact with shellfish.
          suitability: unknown
        - target: O molho leva caldo de camarão.
          meaning: The sauce has prawn stock.
          suitability: unsuitable
        - target: Não sei se houve contacto.
          meaning: I don’t know if there’s been contact.
          suitability: unknown
  Sesame:
    allergic-sesame-as-seeds:
      dietaryRestriction: sesame
      target: Tenho alergia ao sésamo, em sementes, óleo ou pasta. Isto leva sésamo, mesmo que só vestígios?
      english: I’m allergic to sesame, as seeds, oil or paste. Does this contain sesame, even traces?
      responses:
        - target: Não leva sésamo, nem vestígios.
          meaning: It contains no sesame, not even traces.
          suitability: unknown
        - target: Leva sésamo, não coma.
          meaning: It contains sesame; don’t eat it.
          suitability: unsuitable
        - target: Não sei se tem sésamo, vou ver.
          meaning: I don’t know if it has sesame; I’ll check.
          suitability: unknown
    bread-crackers-traces-sesame:
      dietaryRestriction: sesame
      target: O pão ou as tostas podem ter vestígios de sésamo?
      english: Could the bread or crackers have traces of sesame?
      responses:
        - target: São feitos sem contacto com sésamo.
          meaning: They’re made with no sesame contact.
          suitability: unknown
        - target: Vêm misturados com pão de sésamo.
          meaning: They come mixed with sesame bread.
          suitability: unsuitable
        - target: Só a padaria é que sabe.
          meaning: Only the bakery would know.
          suitability: unknown
  Soy:
    allergic-soya-dish-contain:
      dietaryRestriction: soy
      target: Tenho alergia à soja. Este prato leva soja ou molho de soja, mesmo que só vestígios?
      english: I’m allergic to soya. Does this dish contain soya or soy sauce, even traces?
      responses:
        - target: Não leva soja, nem vestígios.
          meaning: It contains no soya, not even traces.
          suitability: unknown
        - target: O tempero tem soja, não coma.
          meaning: The seasoning has soya; don’t eat it.
          suitability: unsuitable
        - target: Não sei se tem soja, vou confirmar.
          meaning: I don’t know if it has soya; I’ll check.
          suitability: unknown
    soya-oil-margarine-sausages:
      dietaryRestriction: soy
      target: O óleo, a margarina ou os enchidos têm soja?
      english: Is there soya in the oil, margarine or sausages?
      responses:
        - target: Vi os rótulos e nenhum tem soja.
          meaning: I checked the labels and none has soya.
          suitability: unknown
        - target: O óleo é de soja.
          meaning: The oil is soya oil.
          suitability: unsuitable
        - target: Já não temos a embalagem, não sei.
          meaning: We no longer have the packaging; I don’t know.
          suitability: unknown
  Vegetarian and vegan:
    vegetarian-dont-eat-meat:
      dietaryRestriction: vegetarian
      target: 'Sou vegetariano: não como carne, peixe nem marisco. Posso comer este prato?'
      feminineForm: 'Sou vegetariana: não como carne, peixe nem marisco. Posso comer este prato?'
      english: 'I’m vegetarian: I don’t eat meat, fish or shellfish. Can I eat this dish?'
      responses:
        - target: Pode, é totalmente vegetariano.
          meaning: You can, it’s completely vegetarian.
          suitability: unknown
        - target: Leva presunto, não é vegetariano.
          meaning: It has ham; it isn’t vegetarian.
          suitability: unsuitable
        - target: Não sei se é vegetariano, vou perguntar.
          meaning: I don’t know if it’s vegetarian; I’ll ask.
          suitability: unknown
    soup-chourico-meat-stock:
      dietaryRestriction: vegetarian
      target: A sopa leva chouriço ou caldo de carne?
      english: Does the soup have chouriço or meat stock?
      responses:
        - target: É só de legumes e azeite.
          meaning: It’s just vegetables and olive oil.
          suitability: unknown
        - target: É cozida com chouriço.
          meaning: It’s cooked with chouriço.
          suitability: unsuitable
        - target: Não sei que caldo usaram.
          meaning: I don’t know which stock they used.
          suitability: unknown
    eat-nothing-from-animals:
      dietaryRestriction: vegan
      target: 'Não como nada de origem animal: carne, peixe, ovos, leite ou mel. Este prato é vegano?'
      english: 'I eat nothing from animals: meat, fish, eggs, milk or honey. Is this dish vegan?'
      responses:
        - target: É cem por cento vegetal.
          meaning: It’s entirely plant-based.
          suitability: unknown
        - target: Leva ovo, não é vegano.
          meaning: It has egg; it isn’t vegan.
          suitability: unsuitable
        - target: Não sei se é vegano, vou confirmar.
          meaning: I don’t know if it’s vegan; I’ll check.
          suitability: unknown
    vegetables-rice-butter-lard:
      dietaryRestriction: vegan
      target: Os legumes e o arroz levam manteiga ou banha?
      english: Do the vegetables and rice have butter or lard?
      responses:
        - target: Só azeite, nada de origem animal.
          meaning: Only olive oil, nothing from animals.
          suitability: unknown
        - target: São feitos com banha.
          meaning: They’re made with lard.
          suitability: unsuitable
        - target: Não sei que gordura usam.
          meaning: I don’t know which fat they use.
          suitability: unknown
  Halal and kosher:
    only-eat-halal-food:
      dietaryRestriction: halal
      target: Só como comida halal, sem porco nem álcool. Este prato é halal?
      english: I only eat halal food, with no pork or alcohol. Is this dish halal?
      responses:
        - target: É halal, temos certificado.
          meaning: It’s halal; we have a certificate.
          suitability: unknown
        - target: A nossa carne não é halal.
          meaning: Our meat isn’t halal.
          suitability: unsuitable
        - target: Não sei de onde vem a carne.
          meaning: I don’t know where the meat comes from.
          suitability: unknown
    marinated-wine-lard-chourico:
      dietaryRestriction: halal
      target: É temperado com vinho, ou leva banha ou chouriço?
      english: Is it marinated in wine, or does it have lard or chouriço?
      responses:
        - target: Não leva álcool nem porco.
          meaning: It has no alcohol or pork.
          suitability: unknown
        - target: É temperado com vinho branco.
          meaning: It’s marinated in white wine.
          suitability: unsuitable
        - target: Não sei o que leva o tempero.
          meaning: I don’t know what’s in the marinade.
          suitability: unknown
    only-eat-kosher-food:
      dietaryRestriction: kosher
      target: Só como comida kosher. Este prato tem certificado kosher?
      english: I only eat kosher food. Is this dish certified kosher?
      responses:
        - target: Tem certificado kosher e vem selado.
          meaning: It’s certified kosher and comes sealed.
          suitability: unknown
        - target: A nossa cozinha não é kosher.
          meaning: Our kitchen isn’t kosher.
          suitability: unsuitable
        - target: Não sei, vou procurar o selo.
          meaning: I don’t know; I’ll look for the seal.
          suitability: unknown
    sealed-product-kosher-mark:
      dietaryRestriction: kosher
      target: Tem algum produto fechado com selo kosher?
      english: Do you have any sealed product with a kosher mark?
      responses:
        - target: Este está fechado e tem selo kosher.
          meaning: This one is sealed and has a kosher mark.
          suitability: unknown
        - target: Não temos nada kosher.
          meaning: We have nothing kosher.
          suitability: unsuitable
        - target: Não conheço o selo, veja a embalagem.
          meaning: I don’t know the mark; check the packet.
          suitability: unknown
