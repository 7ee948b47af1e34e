package chain_test

import (
	"fmt"
	"testing"

	"lodeline/internal/chain"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

// scenario records captures an hour apart.
type scenario struct {
	*fixture.Project
	transactions []*model.Transaction
}

func newScenario() *scenario {
	return &scenario{Project: fixture.NewProject()}
}

func (s *scenario) addTransaction(txType *model.TxType, unitID, gross string, options ...fixture.Option) *model.Transaction {
	capture := s.NewCapture(txType, unitID, fixture.AddHours(float64(len(s.transactions))), append(options, fixture.WithGross(gross))...)
	transaction := fixture.Accept(s.Configuration, capture)
	s.transactions = append(s.transactions, transaction)
	return transaction
}

// deliverLoad records a Load out at pit and a merge into SP-1, and returns the merge.
func (s *scenario) deliverLoad(unitID string, pit *model.Location, gross string) *model.Transaction {
	s.addTransaction(s.LoadOut, unitID, gross, fixture.WithLocation(pit))
	return s.addTransaction(s.Deposit, unitID, gross)
}

func (s *scenario) buildNetwork() chain.Network {
	chains := map[string][]*model.Transaction{}
	for _, transaction := range s.transactions {
		for _, key := range transaction.ListUnitKeys() {
			chains[key.UnitID] = append(chains[key.UnitID], transaction)
		}
	}
	return chain.Network{Chains: chains, Configurations: chain.Configurations{1: s.Configuration}}
}

func (s *scenario) describeOrigins(unitID string) []string {
	network := s.buildNetwork()
	var descriptions []string
	for _, origin := range chain.TraceOrigins(network, unitID, chain.GetQuantityUnit(network, unitID)) {
		name := "unknown"
		if origin.LocationID != nil {
			name = s.Configuration.FindLocation(*origin.LocationID).Name
		}
		descriptions = append(descriptions, fmt.Sprintf("%s %s%% %s", origin.Quantity, origin.Percent, name))
	}
	return descriptions
}

func (s *scenario) describeDestinations(unitID string) []string {
	var descriptions []string
	for _, destination := range chain.TraceDestinations(s.buildNetwork(), unitID, model.Tonnes) {
		name := s.Configuration.FindLocation(destination.LocationID).Name
		descriptions = append(descriptions, fmt.Sprintf("%s %s %s", destination.Quantity, destination.UnitID, name))
	}
	return descriptions
}

func TestALoadComesFromTheLocationOfItsFirstDispatch(t *testing.T) {
	s := newScenario()
	s.addTransaction(s.Weigh, "TL-1", "12", fixture.WithLocation(s.Yard))
	s.addTransaction(s.LoadOut, "TL-1", "20")
	s.addTransaction(s.Receive, "TL-1", "20", fixture.WithLocation(s.Yard))
	s.addTransaction(s.LoadOut, "TL-1", "20", fixture.WithLocation(s.Yard))

	assertEqual(t, []string{"20 100% North pit"}, s.describeOrigins("TL-1"))
}

func TestALoadThatWasOnlyReceivedHasAnUnknownOrigin(t *testing.T) {
	s := newScenario()
	s.addTransaction(s.Receive, "TL-1", "20")

	assertEqual(t, []string{"20 100% unknown"}, s.describeOrigins("TL-1"))
}

func TestALotHasTheProportionsOfItsStockpileAtTheTimeItWasDrawn(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "31")
	s.deliverLoad("TL-2", s.SecondPit, "19")
	s.addTransaction(s.Withdraw, "TL-3", "10")
	s.deliverLoad("TL-4", s.SecondPit, "40")

	assertEqual(t, []string{"6.2 62% North pit", "3.8 38% Lock 3"}, s.describeOrigins("TL-3"))
	assertEqual(t, []string{"55.2 69% Lock 3", "24.8 31% North pit"}, s.describeOrigins("SP-1"))
}

func TestOriginsOfABinAreInKilograms(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "20")
	s.addTransaction(s.Withdraw, "BIN-1", "750")

	assertEqual(t, []string{"750 100% North pit"}, s.describeOrigins("BIN-1"))
}

func TestTheExcessOfAnOverdrawHasAnUnknownOrigin(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "15")
	s.addTransaction(s.Withdraw, "TL-2", "20")

	assertEqual(t, []string{"15 75% North pit", "5 25% unknown"}, s.describeOrigins("TL-2"))
}

func TestAnEmptiedStockpileForgetsItsEarlierOrigins(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "0.1")
	s.deliverLoad("TL-2", s.Pit, "0.2")
	s.addTransaction(s.Withdraw, "TL-3", "0.3")
	s.deliverLoad("TL-4", s.SecondPit, "5")

	assertEqual(t, []string{"5 100% Lock 3"}, s.describeOrigins("SP-1"))
}

func TestAVoidedMergeContributesNothing(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "20")
	s.deliverLoad("TL-2", s.SecondPit, "20").IsVoided = true

	assertEqual(t, []string{"20 100% North pit"}, s.describeOrigins("SP-1"))
}

func TestEachTripOfAReusableUnitHasItsOwnOrigin(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "30")
	s.deliverLoad("TL-1", s.SecondPit, "10")

	assertEqual(t, []string{"30 75% North pit", "10 25% Lock 3"}, s.describeOrigins("SP-1"))
}

func TestMaterialThatReturnsToItsStockpileKeepsItsOrigin(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "20")
	s.addTransaction(s.Withdraw, "TL-2", "10")
	s.deliverLoad("TL-3", s.SecondPit, "20")
	s.addTransaction(s.Deposit, "TL-2", "10")

	assertEqual(t, []string{"20 50% North pit", "20 50% Lock 3"}, s.describeOrigins("SP-1"))
}

func TestContradictoryOrdersInACycleGiveAnUnknownOrigin(t *testing.T) {
	s := newScenario()
	merge := s.addTransaction(s.Deposit, "TL-1", "10")
	merge.PreviousTransactionID = &s.addTransaction(s.Withdraw, "TL-1", "10").ID

	assertEqual(t, []string{"10 100% unknown"}, s.describeOrigins("TL-1"))
}

func TestDestinationsFollowALoadThroughTwoStockpiles(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "30")
	s.deliverLoad("TL-2", s.SecondPit, "10")
	s.addTransaction(s.Withdraw, "TL-3", "20")
	s.addTransaction(s.Dispose, "TL-3", "20")
	s.addTransaction(s.Withdraw, "TL-4", "8")
	s.addTransaction(s.Deposit, "TL-4", "8", fixture.WithStockpile("SP-2"))

	assertEqual(t, []string{"15 TL-3 Landfill", "9 SP-1 Transfer yard", "6 SP-2 Transfer yard"}, s.describeDestinations("TL-1"))
}

func TestDestinationsListEachTripOfAReusableUnit(t *testing.T) {
	s := newScenario()
	s.deliverLoad("TL-1", s.Pit, "30")
	s.addTransaction(s.Withdraw, "TL-2", "20")
	s.addTransaction(s.Dispose, "TL-2", "20")
	s.addTransaction(s.Withdraw, "TL-2", "5")

	assertEqual(t, []string{"20 TL-2 Landfill", "5 TL-2 Transfer yard"}, s.describeDestinations("SP-1"))
}
