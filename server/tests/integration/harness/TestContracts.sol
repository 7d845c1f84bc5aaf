// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.0;

/// The part of ERC-20 that Canji uses. Like Tether's, its transfer returns nothing, and a
/// blacklisted address can receive but not send.
contract TestToken {
    event Transfer(address indexed from, address indexed to, uint256 value);

    mapping(address => uint256) public balanceOf;
    mapping(address => bool) public isBlackListed;
    uint8 public decimals;
    bool private isPaused;

    constructor() {
        balanceOf[msg.sender] = 1_000_000_000 * 1e18;
    }

    function addBlackList(address owner) external {
        isBlackListed[owner] = true;
    }

    function setDecimals(uint8 value) external {
        decimals = value;
    }

    function setPaused(bool value) external {
        isPaused = value;
    }

    function transferMany(address[] calldata recipients, uint256[] calldata values) external {
        for (uint256 index = 0; index < recipients.length; index++) {
            transfer(recipients[index], values[index]);
        }
    }

    function transfer(address to, uint256 value) public {
        require(!isPaused && !isBlackListed[msg.sender]);
        balanceOf[msg.sender] -= value;
        balanceOf[to] += value;
        emit Transfer(msg.sender, to, value);
    }
}

/// Pays ETH through internal calls, as an exchange's contract does.
contract Forwarder {
    bool private isRejectingPayments;

    receive() external payable {
        require(!isRejectingPayments);
    }

    function rejectPayments() external {
        isRejectingPayments = true;
    }

    function forwardValue(address recipient) public payable {
        (bool succeeded, ) = recipient.call{value: msg.value}("");
        require(succeeded);
    }

    function forwardAndRevert(address recipient) external payable {
        forwardValue(recipient);
        revert();
    }

    /// The transaction succeeds and so does the payment's own call, but its parent reverts.
    function forwardInRevertedCall(address recipient) external payable {
        try this.forwardAndRevert{value: msg.value}(recipient) {} catch {}
    }

    function forwardBySelfDestruct(address payable recipient) external payable {
        selfdestruct(recipient);
    }
}
