note: >-
  Show the first phrase for your restriction before ordering, and ask the waiter to check with the kitchen.
  Pork and lard turn up in soups and pastries, egg in most sweets, and shellfish in some meat dishes. If the
  answer is uncertain, do not eat the dish.
sections:
  Coeliac disease:
    coeliac-disease-cant-eat:
      dietaryRestriction: coeliac
      target: "Tenho doença celíaca: não posso comer glúten, nem trigo, centeio ou cevada. Este prato é sem glúten?"
      english: "I have coeliac disease: I can’t eat gluten, wheat, rye or barley. Is this dish gluten-free?"
      responses:
        - target: É sem glúten e preparado à parte.
          meaning: It’s gluten-free and prepared separately.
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
      target: Tenho alergia grave ao amendoim. Este prato leva amendoim?
      english: I have a severe peanut allergy. Does this dish contain peanuts?
      responses:
        - target: Não leva amendoim nenhum.
          meaning: It contains no peanuts at all.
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
      target: Tenho alergia grave a frutos de casca rija, como amêndoa, noz, avelã e caju. Isto leva algum?
      english: I have a severe allergy to tree nuts, such as almond, walnut, hazelnut and cashew. Does this contain
        any?
      responses:
        - target: Não leva frutos de casca rija.
          meaning: It contains no tree nuts.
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
      target: Tenho alergia ao leite, incluindo manteiga, natas e queijo. Este prato leva leite ou derivados?
      english: I’m allergic to milk, including butter, cream and cheese. Does this dish contain milk or dairy products?
      responses:
        - target: Não leva leite nem derivados.
          meaning: It has no milk or dairy products.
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
      target: Tenho alergia ao ovo, gema e clara. Isto leva ovo?
      english: I’m allergic to egg, both yolk and white. Does this contain egg?
      responses:
        - target: É feito sem ovo.
          meaning: It’s made without egg.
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
      target: Tenho alergia a todo o tipo de peixe, incluindo bacalhau e atum. Este prato leva peixe?
      english: I’m allergic to all fish, including salt cod and tuna. Does this dish contain fish?
      responses:
        - target: Não leva peixe nenhum.
          meaning: It contains no fish at all.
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
      target: Tenho alergia grave a marisco e moluscos, como camarão, amêijoas, polvo e lulas. Isto leva algum?
      english: I have a severe allergy to shellfish and molluscs, such as prawns, clams, octopus and squid. Does
        this contain any?
      responses:
        - target: Não leva marisco nem moluscos.
          meaning: It has no shellfish or molluscs.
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
      target: Tenho alergia ao sésamo, em sementes, óleo ou pasta. Isto leva sésamo?
      english: I’m allergic to sesame, as seeds, oil or paste. Does this contain sesame?
      responses:
        - target: Não leva sésamo nenhum.
          meaning: It contains no sesame at all.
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
      target: Tenho alergia à soja. Este prato leva soja ou molho de soja?
      english: I’m allergic to soya. Does this dish contain soya or soy sauce?
      responses:
        - target: Não leva soja nenhuma.
          meaning: It contains no soya at all.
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
      target: "Sou vegetariano: não como carne, peixe nem marisco. Posso comer este prato?"
      feminineForm: "Sou vegetariana: não como carne, peixe nem marisco. Posso comer este prato?"
      english: "I’m vegetarian: I don’t eat meat, fish or shellfish. Can I eat this dish?"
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
      target: "Não como nada de origem animal: carne, peixe, ovos, leite ou mel. Este prato é vegano?"
      english: "I eat nothing from animals: meat, fish, eggs, milk or honey. Is this dish vegan?"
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
